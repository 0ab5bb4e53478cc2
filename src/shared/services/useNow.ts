import { useMemo, useSyncExternalStore } from 'react'

import { useServices } from './useServices'

const RESOLUTION_MS = { second: 1000, minute: 60_000 }

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, RESOLUTION_MS.second)
  return () => clearInterval(timer)
}

/** Returns the time truncated to `resolution`, and re-renders when that value changes. */
export function useNow(resolution: keyof typeof RESOLUTION_MS = 'minute'): Date {
  const { clock } = useServices().device
  const resolutionMs = RESOLUTION_MS[resolution]
  const tick = useSyncExternalStore(subscribeToTicks, () => Math.floor(clock.getNow().getTime() / resolutionMs))
  return useMemo(() => new Date(tick * resolutionMs), [tick, resolutionMs])
}
