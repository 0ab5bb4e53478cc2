import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  formatReadingValue,
  formatUnit,
  type HealthReading,
  METRIC_APPEARANCES,
  type ReadingGroup,
} from '@/entities/health-sample'
import { DeleteReadingButton } from '@/features/edit-reading'
import { formatDay, formatTime } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { spacing } from '@/shared/theme'
import { Column, IconTile, ListCard, Row, Text } from '@/shared/ui'

function ReadingRow({ reading }: { reading: HealthReading }) {
  const { t } = useTranslation()
  const time = reading.isDailyTotal ? t('health.dailyTotal') : formatTime(reading.at)

  return (
    <Row gap="md" style={styles.row}>
      <IconTile {...METRIC_APPEARANCES[reading.metric]} size="small" />
      <Column accessible flex={1}>
        <Row wrap gap="none" align="baseline" justify="space-between">
          <Text variant="label">{t(`health.metrics.${reading.metric}`)}</Text>
          <Row gap="xs" align="baseline">
            <Text variant="title">{formatReadingValue(reading)}</Text>
            <Text variant="caption" color="secondaryText">
              {formatUnit(reading.unit)}
            </Text>
          </Row>
        </Row>
        <Text color="secondaryText">{`${time} · ${t(`health.sources.${reading.source}`)}`}</Text>
      </Column>
      <View style={styles.deleteButton}>
        <DeleteReadingButton reading={reading} />
      </View>
    </Row>
  )
}

export function ReadingGroupCard({ group }: { group: ReadingGroup }) {
  const now = useNow()

  return (
    <Column gap="sm">
      {group.isFirstOfDay && (
        <Text role="heading" weight="medium" color="secondaryText">
          {formatDay(group.day, now)}
        </Text>
      )}
      <ListCard>
        {group.readings.map(reading => (
          <ReadingRow key={reading.id} reading={reading} />
        ))}
      </ListCard>
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  deleteButton: { marginLeft: -spacing.md, marginVertical: -spacing.xs },
})
