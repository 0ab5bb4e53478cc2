import { COMMUNITY_QUERY_KEY } from '@/entities/community'
import { HEALTH_QUERY_KEY, uploadReadings } from '@/entities/health-sample'
import { ApiError } from '@/shared/api'
import type { HealthMetric, HealthStore, HealthStoreStatus, RawReading } from '@/shared/device'
import { getIstDate } from '@/shared/lib'
import type { Services } from '@/shared/services'

import { planSyncWindows, type SyncWindow } from './planSyncWindows'

export interface SyncResult {
  storeStatus: HealthStoreStatus
  readableMetrics: HealthMetric[]
}

interface SyncContext {
  services: Services
  /** The Self member. */
  memberId: string
  /** Aborted at sign-out and when a newer sync starts. An aborted sync must not write to the sync store. */
  signal: AbortSignal
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('The health sync was aborted')
  }
}

async function readWindow(store: HealthStore, metric: HealthMetric, syncWindow: SyncWindow): Promise<RawReading[]> {
  try {
    return await store.readMetric(metric, syncWindow)
  } catch (error) {
    if (syncWindow.isRecent) {
      throw error
    }
    // History is a separate permission. Any other cause also fails the recent windows, which are read afterwards.
    console.info(`Skipping unreadable history of metric=${metric} before ${syncWindow.end.toISOString()}`, error)
    return []
  }
}

async function syncMetric(context: SyncContext, metric: HealthMetric, onProgress: (fraction: number) => void) {
  const { api, device, queryClient, stores } = context.services
  const now = device.clock.getNow()
  const { syncDateByMetric } = stores.healthSync.getState()
  const syncWindows = planSyncWindows(syncDateByMetric[metric], now)

  let hasReadings = metric in syncDateByMetric
  let storedCount = 0
  for (const [index, syncWindow] of syncWindows.entries()) {
    const readings = await readWindow(device.healthStore, metric, syncWindow)
    throwIfAborted(context.signal)
    hasReadings ||= readings.length > 0
    storedCount += await uploadReadings(api, { memberId: context.memberId, metric, source: 'healthStore', readings })
    throwIfAborted(context.signal)
    onProgress((index + 1) / syncWindows.length)
  }

  // An empty metric may be one that iOS denies. It gets no date, so that allowing it later reads its whole history.
  if (hasReadings) {
    stores.healthSync.setState({ syncDateByMetric: { ...syncDateByMetric, [metric]: getIstDate(now) } })
  }
  // Each chart fills as soon as its metric is uploaded.
  if (storedCount > 0) {
    queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY })
  }
}

/** Uploads every readable metric. If the store fails on one, the others still sync before this rejects. */
export async function syncReadings(context: SyncContext): Promise<SyncResult> {
  const { device, queryClient, stores } = context.services
  stores.healthSync.setState({ progress: 0 })
  const storeStatus = await device.healthStore.getStatus()
  const readableMetrics = storeStatus === 'available' ? await device.healthStore.listReadableMetrics() : []

  const storeErrors: unknown[] = []
  for (const [index, metric] of readableMetrics.entries()) {
    try {
      await syncMetric(context, metric, fraction =>
        stores.healthSync.setState({ progress: (index + fraction) / readableMetrics.length }),
      )
    } catch (error) {
      if (error instanceof ApiError || context.signal.aborted) {
        throw error
      }
      storeErrors.push(error)
    }
  }
  // This runs even if nothing was new, since an interrupted sync may have stored readings and earned points.
  queryClient.invalidateQueries({ queryKey: HEALTH_QUERY_KEY })
  queryClient.invalidateQueries({ queryKey: COMMUNITY_QUERY_KEY })
  if (storeErrors.length > 0) {
    throw storeErrors[0]
  }

  if (readableMetrics.length > 0) {
    stores.healthSync.setState({ syncedAt: device.clock.getNow().toISOString() })
  }
  return { storeStatus, readableMetrics }
}
