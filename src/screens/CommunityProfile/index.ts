export { CommunityProfileScreen } from './CommunityProfileScreen'
