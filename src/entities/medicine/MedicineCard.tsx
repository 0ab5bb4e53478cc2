import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import Pause from 'lucide-react-native/icons/pause'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { formatClockTime, formatDayInSentence } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { Badge, Card, Column, IconLabel, IconTile, Row, Text } from '@/shared/ui'

import { getMedicineAppearance, getTimeAppearance } from './appearance'
import { describeDosage, listDailyDoses } from './format'
import { getCourseEndDate, getMedicineStatus, getMedicineTitle, type Medicine } from './medicine'
import { formatAmount, formatQuantity, METRIC_UNITS } from './quantity'
import { isStockLow } from './stock'

function StatusLabel({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const status = getMedicineStatus(medicine, useNow())

  if (status === 'paused') {
    return <Badge tone="blue" icon={Pause} label={t('medicine.paused')} />
  }
  if (status === 'finished' || medicine.pillsLeft === null) {
    return null
  }
  // Without its unit, 30 ml would read as 30 doses.
  const formatStock = METRIC_UNITS.includes(medicine.unit) ? formatQuantity : formatAmount
  const stockText = t('medicine.stockLeft', { stock: formatStock(medicine.pillsLeft, medicine.unit) })
  return isStockLow(medicine) ? (
    <Badge tone="amber" label={stockText} />
  ) : (
    <Text variant="caption" color="secondaryText">
      {stockText}
    </Text>
  )
}

/** The dose times, or the last day of a finished course. */
function ScheduleLabels({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const now = useNow()
  const endDate = getCourseEndDate(medicine)
  const dailyDoses = listDailyDoses(medicine)

  if (endDate !== null && getMedicineStatus(medicine, now) === 'finished') {
    return <IconLabel icon={CalendarCheck} label={t('medicine.ended', { day: formatDayInSentence(endDate, now) })} />
  }
  return (
    dailyDoses.length > 0 && (
      <Row wrap gap="md">
        {dailyDoses.map(({ time }) => (
          <IconLabel key={time} icon={getTimeAppearance(time).icon} label={formatClockTime(time)} />
        ))}
      </Row>
    )
  )
}

export function MedicineCard({ medicine, onPress }: { medicine: Medicine; onPress(): void }) {
  return (
    <Card onPress={onPress}>
      <Row gap="md" align="flex-start">
        <IconTile {...getMedicineAppearance(medicine)} />
        <Column flex={1} gap="sm">
          <Column>
            <Row wrap justify="space-between" gap="xs">
              <Text variant="label" style={styles.title}>
                {getMedicineTitle(medicine)}
              </Text>
              <StatusLabel medicine={medicine} />
            </Row>
            <Text color="secondaryText">{describeDosage(medicine)}</Text>
          </Column>
          <ScheduleLabels medicine={medicine} />
        </Column>
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  title: { maxWidth: '100%' },
})
