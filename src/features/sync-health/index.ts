export { ConnectCard } from './ConnectCard'
export { createHealthSyncStore } from './healthSyncStore'
export { SyncLabel, SyncNotice } from './SyncStatus'
export { HEALTH_SYNC_QUERY_KEY, useHealthConnection, useHealthSyncQuery } from './useHealthConnection'
