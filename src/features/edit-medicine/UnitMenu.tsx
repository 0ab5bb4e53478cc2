import { useTranslation } from 'react-i18next'

import { listKeys, useDisclosure } from '@/shared/lib'
import { Chip, PickerField, SelectSheet } from '@/shared/ui'

import { useFormField } from './useFormField'

export function UnitMenu({ variant }: { variant: 'chip' | 'field' }) {
  const { t } = useTranslation()
  const unit = useFormField('unit')
  const sheet = useDisclosure()
  const labels = t('medicine.units', { returnObjects: true })

  return (
    <>
      {variant === 'field' ? (
        <PickerField label={t('schedule.unit')} valueText={labels[unit.value]} onPress={sheet.open} />
      ) : (
        <Chip
          hasMenu
          label={labels[unit.value]}
          accessibilityLabel={`${t('schedule.unit')}: ${labels[unit.value]}`}
          onPress={sheet.open}
        />
      )}
      <SelectSheet
        disclosure={sheet}
        title={t('schedule.unit')}
        options={listKeys(labels).map(value => ({ value, label: labels[value] }))}
        value={unit.value}
        onChange={unit.setValue}
      />
    </>
  )
}
