export { ProviderDetailScreen } from './ProviderDetailScreen'
