export { CheersScreen } from './CheersScreen'
