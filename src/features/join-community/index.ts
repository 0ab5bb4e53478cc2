export { CommunityProfileForm } from './CommunityProfileForm'
