import { useStore } from 'zustand'

import type { HealthMetric } from '@/shared/device'
import { createPersistedStore, type PersistedStore, useServices } from '@/shared/services'

interface SelectedMetricState {
  metric: HealthMetric
}

declare module '@/shared/services' {
  interface Stores {
    selectedMetric: PersistedStore<SelectedMetricState>
  }
}

export function createSelectedMetricStore() {
  return createPersistedStore<SelectedMetricState>({
    name: 'selectedMetric',
    version: 1,
    initialState: { metric: 'steps' },
  })
}

/** The metric that the Health tab charts. */
export function useSelectedMetric(): HealthMetric {
  return useStore(useServices().stores.selectedMetric, state => state.metric)
}

export function useSelectMetric(): (metric: HealthMetric) => void {
  const store = useServices().stores.selectedMetric
  return metric => store.setState({ metric })
}
