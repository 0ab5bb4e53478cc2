export { FamilyScreen } from './FamilyScreen'
