export { NearbyScreen } from './NearbyScreen'
