import { useQuery } from '@tanstack/react-query'
import { useRef } from 'react'
import { useTranslation } from 'react-i18next'

import { formatLocation, type NamedLocation, useSavedLocationsQuery } from '@/entities/address'
import type { Coordinates } from '@/shared/device'
import { useServices } from '@/shared/services'

export interface SearchCenter {
  label: string
  coordinates?: Coordinates
  isLoading?: boolean
  /** Why the phone's position is not the center. */
  positionFailure?: { status: 'denied' | 'unavailable'; retry(): void }
}

/** Rounds to about 100 m, so that GPS jitter does not change the query key. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) }
}

/** Returns `chosenCenter`, or else the phone's position, or else the first saved location. */
export function useSearchCenter(chosenCenter: NamedLocation | undefined): SearchCenter {
  const { t } = useTranslation()
  const { device } = useServices()
  const hasRequestedPermission = useRef(false)
  const savedLocationsQuery = useSavedLocationsQuery()
  // Like any query it pauses offline, which keeps the last position, and so the list that is cached for it.
  const positionQuery = useQuery({
    queryKey: ['position'],
    queryFn: async () => {
      // Closing the permission dialog refocuses the app, which refetches this query.
      if (!hasRequestedPermission.current) {
        hasRequestedPermission.current = true
        await device.locationService.requestPermission()
      }
      return device.locationService.getPosition()
    },
    enabled: chosenCenter === undefined,
    staleTime: 0,
  })
  const position = positionQuery.data

  function buildNamedCenter(location: NamedLocation): SearchCenter {
    return {
      label: t('nearby.nearLocation', { name: formatLocation(location) }),
      coordinates: { lat: location.lat, lng: location.lng },
    }
  }

  if (chosenCenter !== undefined) {
    return buildNamedCenter(chosenCenter)
  }
  if (position?.status === 'found') {
    return { label: t('nearby.nearDevice'), coordinates: roundCoordinates(position.coordinates) }
  }
  if (positionQuery.isLoading || savedLocationsQuery.isLoading) {
    return { label: t('nearby.locating'), isLoading: true }
  }
  const savedLocation = savedLocationsQuery.data?.[0]
  const fallbackCenter = savedLocation ? buildNamedCenter(savedLocation) : { label: t('nearby.noCenter') }
  return { ...fallbackCenter, positionFailure: position && { status: position.status, retry: positionQuery.refetch } }
}
