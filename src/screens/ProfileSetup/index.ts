export { ProfileSetupScreen } from './ProfileSetupScreen'
