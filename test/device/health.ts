import type { HealthDevice, HealthStore } from '@/shared/device'

/** By default, an empty store that denies access. */
export function buildHealthStore(overrides: Partial<HealthStore> = {}): HealthStore {
  return {
    name: 'Health Connect',
    installUrl: 'https://store.test/health-connect',
    getStatus: async () => 'available',
    requestAccess: async () => {},
    listReadableMetrics: async () => [],
    readMetric: async () => [],
    openSettings: async () => {},
    ...overrides,
  }
}

export function createHealthTestDevice(): HealthDevice {
  return {
    healthStore: buildHealthStore(),
    pdfWriter: { writePdf: async ({ fileName }) => `file:///${fileName}`, deletePdfs: async () => {} },
  }
}
