import { useTranslation } from 'react-i18next'

import { EmptyState, IconTile, QueryBoundary, SelectSheet, type SheetProps } from '@/shared/ui'

import { PROVIDER_APPEARANCES } from './provider'
import { MAX_RADIUS_KM, useNearestChemistQuery, useProvidersQuery } from './queries'

interface PharmacySheetProps extends Pick<SheetProps, 'disclosure'> {
  value: string | undefined
  onChange(pharmacyId: string): void
}

function OpenPharmacySheet(props: PharmacySheetProps) {
  const { t } = useTranslation()
  const nearestQuery = useNearestChemistQuery()
  const nearest = nearestQuery.data
  const chemistsQuery = useProvidersQuery(
    nearest ? { lat: nearest.lat, lng: nearest.lng, radius: MAX_RADIUS_KM, type: 'chemist' } : undefined,
  )
  const options = (chemistsQuery.data ?? []).map(({ id, name, address }) => ({
    value: id,
    label: name,
    description: address,
    leading: <IconTile {...PROVIDER_APPEARANCES.chemist} />,
  }))

  return (
    <SelectSheet {...props} title={t('refill.choosePharmacy')} options={options}>
      <QueryBoundary<unknown> query={nearest ? chemistsQuery : nearestQuery}>
        {() =>
          options.length === 0 && (
            <EmptyState
              icon={PROVIDER_APPEARANCES.chemist.icon}
              title={t('refill.noPharmacyTitle')}
              message={t('refill.noPharmacyMessage')}
            />
          )
        }
      </QueryBoundary>
    </SelectSheet>
  )
}

/** Picks one of the verified chemists near the profile's pincode. It fetches only while it is open. */
export function PharmacySheet(props: PharmacySheetProps) {
  return props.disclosure.isOpen && <OpenPharmacySheet {...props} />
}
