import Pause from 'lucide-react-native/icons/pause'
import { useTranslation } from 'react-i18next'

import { useNow } from '@/shared/services'
import { Badge, Card, Column, IconLabel, IconTile, Row, RowContent, Text } from '@/shared/ui'

import { getMedicineAppearance, getTimeAppearance } from './appearance'
import { describeDosage, formatClockTime, listDailyDoses } from './format'
import { getMedicineStatus, getMedicineTitle, type Medicine } from './medicine'
import { formatAmount } from './quantity'

function StatusLabel({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const status = getMedicineStatus(medicine, useNow())

  if (status === 'paused') {
    return <Badge tone="blue" icon={Pause} label={t('medicine.paused')} />
  }
  if (status === 'finished' || medicine.pillsLeft === null) {
    return null
  }
  const stockText = t('medicine.stockLeft', { stock: formatAmount(medicine.pillsLeft, medicine.unit) })
  return medicine.needsRefill ? (
    <Badge tone="amber" label={stockText} />
  ) : (
    <Text variant="caption" color="secondaryText">
      {stockText}
    </Text>
  )
}

export function MedicineCard({ medicine, onPress }: { medicine: Medicine; onPress(): void }) {
  const dailyDoses = listDailyDoses(medicine)

  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile {...getMedicineAppearance(medicine)} />
        <Column flex={1} gap="sm">
          <RowContent
            title={getMedicineTitle(medicine)}
            subtitle={describeDosage(medicine)}
            trailing={<StatusLabel medicine={medicine} />}
          />
          {dailyDoses.length > 0 && (
            <Row wrap gap="md">
              {dailyDoses.map(({ time }) => (
                <IconLabel key={time} icon={getTimeAppearance(time).icon} label={formatClockTime(time)} />
              ))}
            </Row>
          )}
        </Column>
      </Row>
    </Card>
  )
}
