import { useTranslation } from 'react-i18next'

import { ALL_WEEKDAYS } from '@/entities/medicine'
import { createStylesHook, radius, spacing } from '@/shared/theme'
import { FieldError, Row, Section, Text, TextButton, Touchable } from '@/shared/ui'

import { useFormField } from './useFormField'

export function WeekdaysSection() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { value: weekdays, setValue: setWeekdays, error } = useFormField('weekdays')
  const isDaily = weekdays.length === ALL_WEEKDAYS.length

  return (
    <Section
      title={t('schedule.days')}
      action={
        <TextButton
          label={isDaily ? t('schedule.clearDays') : t('schedule.everyDay')}
          onPress={() => setWeekdays(isDaily ? [] : ALL_WEEKDAYS)}
        />
      }
    >
      <Row gap="xs" justify="space-between">
        {ALL_WEEKDAYS.map((weekday, index) => {
          const isSelected = weekdays.includes(weekday)
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={t('schedule.everyWeekday', { returnObjects: true })[index]}
              hitSlop={spacing.xs}
              onPress={() => setWeekdays(isSelected ? weekdays.filter(day => day !== weekday) : [...weekdays, weekday])}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <Text weight="medium" color={isSelected ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
                {t('schedule.weekdayInitials', { returnObjects: true })[index]}
              </Text>
            </Touchable>
          )
        })}
      </Row>
      <FieldError message={error} />
    </Section>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 44,
    aspectRatio: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
