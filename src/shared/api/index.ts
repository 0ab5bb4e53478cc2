import type { components } from './schema.generated'

export * from './ApiError'
export * from './createApiClient'
export * from './pagination'
export type { paths as ApiPaths } from './schema.generated'
export * from './useIdempotencyHeader'
export * from './useIsOnline'

export type Schemas = components['schemas']
