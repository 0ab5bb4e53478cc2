import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { countDoses, getDayRange, isDoseScheduled, type Medicine, useDoses } from '@/entities/medicine'
import { addDays, formatDay, formatWeekday, getIstDate, toIst } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { spacing } from '@/shared/theme'
import { Card, ProgressRing, Row, Text, TextButton, Touchable } from '@/shared/ui'

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0]

function DayRing({ medicines, date }: { medicines: Medicine[]; date: string }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const now = useNow()
  const doses = useDoses(medicines, getDayRange(date)).filter(isDoseScheduled)
  const takenCount = countDoses(doses, 'taken')

  return (
    <Touchable
      aria-label={`${formatDay(date, now)}, ${t('dose.takenOfTotal', { taken: takenCount, total: doses.length })}`}
      onPress={() => navigate('DoseHistory', { date })}
      style={styles.day}
    >
      <ProgressRing diameter={36} fraction={takenCount / Math.max(doses.length, 1)}>
        <Text weight="bold" maxFontSizeMultiplier={1.2}>
          {toIst(date).date()}
        </Text>
      </ProgressRing>
      <Text variant="caption" color="secondaryText" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {date === getIstDate(now) ? t('time.today') : formatWeekday(date)}
      </Text>
    </Touchable>
  )
}

/** The last seven days' adherence. Its total counts the scheduled doses that are already due or logged. */
export function WeekCard({ medicines }: { medicines: Medicine[] }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const now = useNow()
  const weekRange = getDayRange(addDays(now, Math.min(...DAY_OFFSETS)), getIstDate(now))
  const doses = useDoses(medicines, weekRange).filter(dose => isDoseScheduled(dose) && dose.status !== 'upcoming')

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="label">
          {doses.length === 0
            ? t('dose.noneDueThisWeek')
            : t('dose.weekSummary', { taken: countDoses(doses, 'taken'), count: doses.length })}
        </Text>
        <TextButton label={t('dose.history')} onPress={() => navigate('DoseHistory')} />
      </Row>
      <Row gap="none" style={styles.days}>
        {DAY_OFFSETS.map(dayOffset => (
          <DayRing key={dayOffset} medicines={medicines} date={addDays(now, dayOffset)} />
        ))}
      </Row>
    </Card>
  )
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.sm },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
})
