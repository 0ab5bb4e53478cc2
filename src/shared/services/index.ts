export * from './createPersistedStore'
export * from './useNow'
export * from './useServices'
