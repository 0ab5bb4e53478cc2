import { useTranslation } from 'react-i18next'

import { type FoodTiming, sortByTime } from '@/entities/medicine'
import { Card, FieldError, ListCard, Section, SegmentedControl, Text, TextButton } from '@/shared/ui'

import { DoseTimeRow } from './DoseTimeRow'
import { useFormField } from './useFormField'

const FOOD_TIMINGS: FoodTiming[] = ['any', 'before_food', 'after_food']
/** The hours that Add a time offers, the most common first. The server accepts no more times than this. */
const SUGGESTED_HOURS = ['08', '20', '14', '22', '06', '10', '12', '16', '18', '00', '02', '04']

export function DoseTimesSection() {
  const { t } = useTranslation()
  const { value: doses, setValue: setDoses, error } = useFormField('doses')
  const foodTiming = useFormField('foodTiming')
  const unit = useFormField('unit').value
  const nextTime = SUGGESTED_HOURS.map(hour => `${hour}:00`).find(time => !doses.some(dose => dose.time === time))

  function addDose(time: string) {
    setDoses(sortByTime([...doses, { time, quantity: doses.at(-1)?.quantity ?? '' }]))
  }

  return (
    <Section
      title={t('schedule.timesAndDoses')}
      action={
        nextTime !== undefined &&
        doses.length < SUGGESTED_HOURS.length && (
          <TextButton label={t('schedule.addTime')} onPress={() => addDose(nextTime)} />
        )
      }
    >
      {doses.length === 0 ? (
        <Card>
          <Text color="secondaryText">{t('schedule.noTimes')}</Text>
        </Card>
      ) : (
        <ListCard>
          {doses.map((dose, index) => (
            <DoseTimeRow
              key={index}
              dose={dose}
              unit={unit}
              onChange={newDose => setDoses(doses.map(other => (other === dose ? newDose : other)))}
              onRemove={() => setDoses(doses.filter(other => other !== dose))}
            />
          ))}
        </ListCard>
      )}
      <FieldError message={error} />
      <SegmentedControl
        options={FOOD_TIMINGS.map(value => ({ value, label: t(`schedule.foodTimings.${value}`) }))}
        value={foodTiming.value ?? undefined}
        onChange={foodTiming.setValue}
      />
    </Section>
  )
}
