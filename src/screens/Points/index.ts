export { PointsScreen } from './PointsScreen'
