import { useTranslation } from 'react-i18next'

import { appendUnit, formatReadingValue, type HealthReading } from '@/entities/health-sample'
import { useServices } from '@/shared/services'
import { DeleteButton } from '@/shared/ui'

import { useDeleteReadingMutation } from './mutations'

export function DeleteReadingButton({ reading }: { reading: HealthReading }) {
  const { t } = useTranslation()
  const store = useServices().device.healthStore.name
  const deleteReading = useDeleteReadingMutation(reading.id)
  const readingKind = reading.isDailyTotal ? 'dailyTotal' : reading.source

  return (
    <DeleteButton
      name={appendUnit(formatReadingValue(reading), reading.unit)}
      message={t(`health.deleteMessages.${readingKind}`, { store })}
      mutation={deleteReading}
    />
  )
}
