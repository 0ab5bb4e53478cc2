export { CheerButton } from './CheerButton'
