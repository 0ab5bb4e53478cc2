import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/shared/api'
import { useRootNavigation } from '@/shared/navigation'
import {
  Button,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  QueryBoundary,
  type QueryState,
  SelectSheet,
  type SheetProps,
} from '@/shared/ui'

import { PROVIDER_APPEARANCES } from './appearance'
import { MAX_RADIUS_KM, useProvidersQuery } from './queries'

type SavedLocation = Schemas['LocationResponse']

export interface PharmacySheetProps extends Pick<SheetProps, 'disclosure'> {
  locationsQuery: QueryState<SavedLocation[]>
  value: string | undefined
  onChange(pharmacyId: string): void
}

function LocationList({
  locations,
  onSelect,
}: {
  locations: SavedLocation[]
  onSelect(location: SavedLocation): void
}) {
  const { t } = useTranslation()

  return (
    <Column>
      {locations.map((location, index) => (
        <ListRow
          key={index}
          title={location.label ?? t('refill.profileLocation')}
          subtitle={[location.city, location.pincode].filter(Boolean).join(' ')}
          leading={<IconTile icon={MapPin} tone="blue" />}
          onPress={() => onSelect(location)}
        />
      ))}
    </Column>
  )
}

function OpenPharmacySheet({ locationsQuery, ...sheetProps }: PharmacySheetProps) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const [selectedLocation, setSelectedLocation] = useState<SavedLocation>()
  const locations = locationsQuery.data ?? []
  const hasLocationChoice = locations.length > 1
  const center = hasLocationChoice ? selectedLocation : locations[0]
  const chemistsQuery = useProvidersQuery(
    center && { lat: center.lat, lng: center.lng, radius: MAX_RADIUS_KM, type: 'chemist' },
  )
  const options = (chemistsQuery.data ?? []).map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
    leading: <IconTile {...PROVIDER_APPEARANCES.chemist} />,
  }))

  function openNearby() {
    sheetProps.disclosure.close()
    navigate('Nearby')
  }

  // Both steps render a SelectSheet, so that the sheet stays open between them.
  if (hasLocationChoice && center === undefined) {
    return (
      <SelectSheet {...sheetProps} title={t('refill.chooseLocation')} options={[]}>
        <LocationList locations={locations} onSelect={setSelectedLocation} />
      </SelectSheet>
    )
  }
  return (
    <SelectSheet {...sheetProps} title={t('refill.choosePharmacy')} options={options}>
      <QueryBoundary<unknown> query={center ? chemistsQuery : locationsQuery}>
        {() =>
          options.length === 0 && (
            <EmptyState
              icon={PROVIDER_APPEARANCES.chemist.icon}
              title={t('refill.noPharmacyTitle')}
              message={t('refill.noPharmacyMessage')}
              action={{ label: t('refill.searchNearby'), onPress: openNearby }}
            />
          )
        }
      </QueryBoundary>
      {hasLocationChoice && (
        <Button variant="tonal" label={t('refill.changeLocation')} onPress={() => setSelectedLocation(undefined)} />
      )}
    </SelectSheet>
  )
}

/** Picks a verified chemist near a saved location, and first asks which location if there are several. */
export function PharmacySheet(props: PharmacySheetProps) {
  return props.disclosure.isOpen && <OpenPharmacySheet {...props} />
}
