import { useMutation } from '@tanstack/react-query'
import Check from 'lucide-react-native/icons/check'
import { useEffect, useEffectEvent } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  formatAmount,
  getMedicineAppearance,
  getMedicineTitle,
  logDoses,
  type Medicine,
  METRIC_UNITS,
  parseQuantity,
  useRecentlyTakenDoses,
  validateDose,
} from '@/entities/medicine'
import { useMembersQuery } from '@/entities/member'
import { useNow, useServices } from '@/shared/services'
import {
  Button,
  Card,
  DiscardGuard,
  FormTextField,
  IconTile,
  RowContent,
  Screen,
  showErrorToast,
  showToast,
  StackHeader,
} from '@/shared/ui'

import { LastDoseText } from './LastDoseText'
import { TakenAtFields } from './TakenAtFields'

interface DoseFormValues {
  quantity: string
  takenAt: Date
}

/** The last dose, or else one of a countable unit. No default is safe for ml, mg or units. */
function useDefaultQuantity(medicine: Medicine): string {
  const lastDose = useRecentlyTakenDoses(medicine).find(({ unit }) => unit === medicine.unit)
  if (lastDose !== undefined) {
    return formatAmount(lastDose.quantity, lastDose.unit)
  }
  return METRIC_UNITS.includes(medicine.unit) ? '' : '1'
}

/** Logs a dose of a when-needed medicine. It writes to the outbox, so it works offline. */
export function UnscheduledDoseForm({ medicine, onSaved }: { medicine: Medicine; onSaved(): void }) {
  const { t } = useTranslation()
  const services = useServices()
  const now = useNow()
  const member = useMembersQuery().data?.find(({ id }) => id === medicine.memberId)
  const { control, formState, handleSubmit } = useForm<DoseFormValues>({
    defaultValues: { quantity: useDefaultQuantity(medicine), takenAt: now },
  })
  const logDose = useMutation({
    mutationFn(values: DoseFormValues) {
      const quantity = parseQuantity(values.quantity) ?? 0
      const dose = { medicine, scheduleId: null, dueAtMs: values.takenAt.getTime(), quantity, actionAtMs: null }
      return logDoses(services, [dose], 'taken')
    },
    onSuccess: () => showToast(t('dose.logged', { name: getMedicineTitle(medicine) })),
    onError: showErrorToast,
  })
  const title = member?.isSelf === false ? t('dose.logTitleFor', { name: member.shortName }) : t('dose.logTitle')

  // Runs in an effect, because the discard guard turns off only with the next render.
  const handleSaved = useEffectEvent(onSaved)
  useEffect(() => {
    if (logDose.isSuccess) {
      handleSaved()
    }
  }, [logDose.isSuccess])

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button
          icon={Check}
          label={t('dose.markTaken')}
          isPending={logDose.isPending || logDose.isSuccess}
          onPress={handleSubmit(values => logDose.mutate(values))}
        />
      }
    >
      <Card>
        <RowContent
          title={getMedicineTitle(medicine)}
          subtitle={<LastDoseText medicine={medicine} />}
          leading={<IconTile {...getMedicineAppearance(medicine)} />}
        />
      </Card>
      <FormTextField
        control={control}
        name="quantity"
        rules={{ validate: validateDose }}
        label={t('dose.quantityTaken', { unit: t(`medicine.units.${medicine.unit}`) })}
        inputMode="decimal"
        enterKeyHint="done"
        maxLength={7}
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="takenAt"
        rules={{ validate: takenAt => takenAt <= services.device.clock.getNow() || t('dose.timeInFuture') }}
        render={({ field, fieldState }) => (
          <TakenAtFields value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
        )}
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty && !logDose.isSuccess} />
    </Screen>
  )
}
