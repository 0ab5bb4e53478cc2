import type { Schemas } from '@/shared/api'

export type HealthMetric = Schemas['HealthMetric']

export type HealthStoreStatus = 'available' | 'missing' | 'outdated'

/** A reading in the unit of its source. The server converts it. */
export interface RawReading {
  /** The systolic pressure, for a blood pressure. */
  value: number
  diastolic?: number
  unit: Schemas['HealthUnit']
  /** An ISO 8601 instant with any UTC offset. */
  at: string
}

/** `start` is an IST midnight, and `end` is a later one or the current time. */
export interface TimeRange {
  start: Date
  end: Date
}

export interface HealthStore {
  /** The store's product name, as the user knows it. */
  name: string
  /** Where a missing or outdated store is installed from. Null if it is part of the operating system. */
  installUrl: string | null
  getStatus(): Promise<HealthStoreStatus>
  /** Shows the system's permission prompt. It also resolves if the user refuses. */
  requestAccess(): Promise<void>
  /** HealthKit hides a denial, so it lists every metric, and a denied one reads as empty. */
  listReadableMetrics(): Promise<HealthMetric[]>
  /** For steps, returns the store's own total of each IST day that has any. */
  readMetric(metric: HealthMetric, range: TimeRange): Promise<RawReading[]>
  openSettings(): Promise<void>
}

export interface PdfWriter {
  /** Prints `html` on A4 pages, and resolves to the file's URI. Calls must not overlap. */
  writePdf(document: { html: string; fileName: string }): Promise<string>
  deletePdfs(): Promise<void>
}

export interface HealthDevice {
  healthStore: HealthStore
  pdfWriter: PdfWriter
}
