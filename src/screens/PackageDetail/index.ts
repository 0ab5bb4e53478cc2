export { PackageDetailScreen } from './PackageDetailScreen'
