import { useTranslation } from 'react-i18next'

import { MAX_RADIUS_KM } from '@/entities/provider'
import { useDisclosure } from '@/shared/lib'
import { Chip, SelectSheet } from '@/shared/ui'

export const RADIUS_OPTIONS_KM = [2, 5, 10, 15, MAX_RADIUS_KM]

export function RadiusMenu({ radiusKm, onChange }: { radiusKm: number; onChange(radiusKm: number): void }) {
  const { t } = useTranslation()
  const sheet = useDisclosure()
  const options = RADIUS_OPTIONS_KM.map(km => ({ value: km, label: t('nearby.radius', { km }) }))

  return (
    <>
      <Chip hasMenu label={t('nearby.radius', { km: radiusKm })} onPress={sheet.open} />
      <SelectSheet
        disclosure={sheet}
        title={t('nearby.radiusTitle')}
        options={options}
        value={radiusKm}
        onChange={onChange}
      />
    </>
  )
}
