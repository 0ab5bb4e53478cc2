import BellOff from 'lucide-react-native/icons/bell-off'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { getMedicineAppearance, getMedicineTitle, type Medicine } from '@/entities/medicine'
import type { Member } from '@/entities/member'
import { Column, FormTextField, IconTile, ListRow, Notice, SegmentedControl, Text } from '@/shared/ui'

import { CourseDateFields } from './CourseDateFields'
import { DoseTimesSection } from './DoseTimesSection'
import type { MedicineFormValues } from './formValues'
import { ScheduleSummary } from './ScheduleSummary'
import { UnitMenu } from './UnitMenu'
import { useFormField } from './useFormField'
import { WeekdaysSection } from './WeekdaysSection'

/** Below this width, the medicine's name needs the unit chip's space. */
const MIN_WIDTH_FOR_UNIT_CHIP = 360

interface ScheduleStepProps {
  member: Member
  medicine: Medicine | undefined
  onEditDetails(): void
}

export function ScheduleStep({ member, medicine, onEditDetails }: ScheduleStepProps) {
  const { t } = useTranslation()
  const { control, getValues } = useFormContext<MedicineFormValues>()
  const isScheduled = useFormField('isScheduled')
  const unit = useFormField('unit').value
  const { width, fontScale } = useWindowDimensions()
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_UNIT_CHIP

  return (
    <Column gap="md">
      <Column>
        <ListRow
          title={getMedicineTitle(getValues())}
          subtitle={
            <Text color="secondaryText">
              {t('medicine.forMember', { name: member.shortName })} ·{' '}
              <Text weight="medium" color="primary">
                {t('common.edit')}
              </Text>
            </Text>
          }
          leading={
            <IconTile {...getMedicineAppearance({ name: getValues('name'), form: getValues('form') ?? 'other' })} />
          }
          action={!isNarrow && <UnitMenu variant="chip" />}
          onPress={onEditDetails}
        />
        <SegmentedControl
          options={[
            { value: true, label: t('schedule.atSetTimes') },
            { value: false, label: t('schedule.whenNeeded') },
          ]}
          value={isScheduled.value}
          onChange={isScheduled.setValue}
        />
      </Column>
      {isNarrow && <UnitMenu variant="field" />}
      {isScheduled.value ? (
        <>
          <DoseTimesSection />
          <WeekdaysSection />
          <CourseDateFields />
        </>
      ) : (
        <Notice icon={BellOff} tone="blue" title={t('schedule.whenNeededMessage')} />
      )}
      <FormTextField
        control={control}
        name="stock"
        label={t('schedule.stock', { unit: t(`medicine.units.${unit}`) })}
        placeholder={t('schedule.stockHint')}
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={10}
      />
      <ScheduleSummary medicine={medicine} />
    </Column>
  )
}
