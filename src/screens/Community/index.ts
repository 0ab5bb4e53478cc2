export { CommunityScreen } from './CommunityScreen'
