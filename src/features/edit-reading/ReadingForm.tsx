import { Controller, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { HEALTH_METRICS, type HealthUnit } from '@/entities/health-sample'
import type { Member } from '@/entities/member'
import { type ErrorCode, getRefusal } from '@/shared/api'
import type { HealthMetric } from '@/shared/device'
import { getErrorMessage } from '@/shared/i18n'
import { useServices } from '@/shared/services'
import { Chip, ChoiceField, FormScreen, FormTextField, Row, StackHeader, Text } from '@/shared/ui'

import { useAddReadingMutation } from './mutations'
import { parseReadingValue } from './parseReadingValue'
import { ReadingTimeField } from './ReadingTimeField'

/** The first unit is the default. */
const UNITS_BY_METRIC: Record<HealthMetric, [HealthUnit, ...HealthUnit[]]> = {
  steps: ['steps'],
  heartRate: ['bpm'],
  bloodPressure: ['mmHg'],
  glucose: ['mg/dL', 'mmol/L'],
  spo2: ['%'],
  weight: ['kg', 'lb'],
}

const FIELD_BY_ERROR_CODE: Partial<Record<ErrorCode, 'value' | 'diastolic' | 'at'>> = {
  reading_out_of_range: 'value',
  pressure_pair_invalid: 'diastolic',
  future_reading: 'at',
}

function findRefusedField(error: Error | null) {
  const refusal = getRefusal(error)
  return refusal === null ? undefined : FIELD_BY_ERROR_CODE[refusal.errorCode]
}

interface ReadingFormProps {
  member: Member
  initialMetric: HealthMetric
  onSaved(metric: HealthMetric): void
}

export function ReadingForm({ member, initialMetric, onSaved }: ReadingFormProps) {
  const { t } = useTranslation()
  const { clock } = useServices().device
  const addReading = useAddReadingMutation(member.id)
  const form = useForm({
    // `at` is fixed when the form opens, so a retry is a duplicate that the server ignores.
    defaultValues: {
      metric: initialMetric,
      unit: UNITS_BY_METRIC[initialMetric][0],
      value: '',
      diastolic: '',
      at: clock.getNow(),
    },
  })
  const { control } = form
  const [metric, unit] = useWatch({ control, name: ['metric', 'unit'] })
  const isPressure = metric === 'bloodPressure'
  const allowsDecimals = metric === 'weight' || metric === 'glucose'
  const metricName = t(`health.metrics.${metric}`)
  const valueLabel =
    metric === 'steps' ? t('health.form.steps') : `${isPressure ? t('health.form.systolic') : metricName} (${unit})`

  function selectMetric(newMetric: HealthMetric) {
    form.setValue('metric', newMetric)
    form.setValue('unit', UNITS_BY_METRIC[newMetric][0])
    form.clearErrors()
  }

  function validateNumber(text: string): true | string {
    const value = parseReadingValue(text)
    if (Number.isNaN(value)) {
      return t('health.form.numberRequired')
    }
    return allowsDecimals || (!text.includes('.') && Number.isInteger(value)) || t('health.form.wholeNumberRequired')
  }

  function showRefusalAtField(error: Error) {
    const field = findRefusedField(error)
    if (field !== undefined) {
      form.setError(field, { message: getErrorMessage(error) })
    }
  }

  const submit = form.handleSubmit(({ value, diastolic, at }) => {
    const reading = {
      value: parseReadingValue(value),
      diastolic: isPressure ? parseReadingValue(diastolic) : undefined,
      unit,
      at: at.toISOString(),
    }
    addReading.mutate({ metric, reading }, { onError: showRefusalAtField })
  })

  const numberFieldProps = {
    control,
    rules: { validate: validateNumber },
    inputMode: allowsDecimals ? 'decimal' : 'numeric',
    maxLength: 10,
  } as const
  const title = member.isSelf ? t('health.addReading') : t('health.form.titleFor', { name: member.shortName })

  return (
    <FormScreen
      header={<StackHeader title={title} />}
      submitLabel={t('health.form.save')}
      isDirty={form.formState.isDirty}
      mutation={{ ...addReading, error: findRefusedField(addReading.error) ? null : addReading.error }}
      onSubmit={submit}
      onSaved={() => onSaved(metric)}
    >
      <Row wrap role="radiogroup" gap="md">
        {HEALTH_METRICS.map(option => (
          <Chip
            key={option}
            label={t(`health.metrics.${option}`)}
            isSelected={option === metric}
            onPress={() => selectMetric(option)}
          />
        ))}
      </Row>
      <FormTextField
        {...numberFieldProps}
        name="value"
        label={valueLabel}
        autoFocus
        enterKeyHint={isPressure ? 'next' : 'done'}
        onSubmitEditing={isPressure ? () => form.setFocus('diastolic') : undefined}
      />
      {isPressure && (
        <FormTextField
          {...numberFieldProps}
          name="diastolic"
          label={`${t('health.form.diastolic')} (${unit})`}
          enterKeyHint="done"
        />
      )}
      {UNITS_BY_METRIC[metric].length > 1 && (
        <ChoiceField
          label={t('health.form.unit')}
          options={UNITS_BY_METRIC[metric].map(option => ({ value: option, label: option }))}
          value={unit}
          onChange={newUnit => form.setValue('unit', newUnit)}
        />
      )}
      <Controller
        control={control}
        name="at"
        render={({ field, fieldState }) => (
          <ReadingTimeField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      {metric === 'steps' && <Text color="secondaryText">{t('health.form.stepsHint')}</Text>}
    </FormScreen>
  )
}
