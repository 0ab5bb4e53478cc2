import type { ComponentType, ReactNode } from 'react'

export interface Coordinates {
  lat: number
  lng: number
}

/** 'unavailable' means that location is turned off, or that no fix arrived in time. */
export type PositionResult = { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' }

export interface LocationService {
  requestPermission(): Promise<void>
  /** Never prompts for permission. */
  getPosition(): Promise<PositionResult>
}

export interface MapMarker extends Coordinates {
  id: string
  accessibilityLabel: string
  isSelected: boolean
  pin: ReactNode
}

export interface AreaMapProps {
  center: Coordinates
  radiusKm: number
  markers: MapMarker[]
  onMarkerPress(id: string): void
}

export interface NearbyDevice {
  locationService: LocationService
  /** Null in an Android build that has no Google Maps key. */
  AreaMap: ComponentType<AreaMapProps> | null
}

export const KM_PER_LATITUDE_DEGREE = 111.195
