import { useTranslation } from 'react-i18next'

import { formatReadingValue, formatUnit, type HealthReading } from '@/entities/health-sample'
import { DeleteButton } from '@/shared/ui'

import { useDeleteReadingMutation } from './mutations'

export function DeleteReadingButton({ reading }: { reading: HealthReading }) {
  const { t } = useTranslation()
  const deleteReading = useDeleteReadingMutation(reading.id)

  return (
    <DeleteButton
      name={`${formatReadingValue(reading)} ${formatUnit(reading.unit)}`}
      message={t('health.deleteMessage')}
      mutation={deleteReading}
    />
  )
}
