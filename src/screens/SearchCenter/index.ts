export { SearchCenterScreen } from './SearchCenterScreen'
