import { type ReactNode, useState } from 'react'
import { FormProvider, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { type Medicine, type MedicineDraft, parseQuantity } from '@/entities/medicine'
import type { Member } from '@/entities/member'
import { getIstDate } from '@/shared/lib'
import { useNow } from '@/shared/services'
import { FormScreen, StackHeader, useAndroidBackButton } from '@/shared/ui'

import { DetailsStep } from './DetailsStep'
import {
  buildSchedules,
  getDraftValues,
  getSavedValues,
  MANUAL_ENTRY_DRAFT,
  type MedicineFormValues,
} from './formValues'
import { useSaveMedicineMutation } from './mutations'
import { ScheduleStep } from './ScheduleStep'
import { useDefaultPharmacyId } from './useDefaultPharmacyId'
import { validateMedicineForm } from './validation'

function AndroidBackHandler({ onBack }: { onBack(): void }) {
  useAndroidBackButton(onBack)
  return null
}

interface MedicineEditorProps {
  member: Member
  /** Undefined for a new medicine. */
  medicine: Medicine | undefined
  draft: MedicineDraft | undefined
  headerControls: ReactNode
  onSaved(medicine: Medicine): void
}

/** One form in two steps: the medicine's details, then its schedule and stock. */
export function MedicineEditor({ member, medicine, draft, headerControls, onSaved }: MedicineEditorProps) {
  const { t } = useTranslation()
  const today = getIstDate(useNow())
  const [defaultValues] = useState(() =>
    medicine ? getSavedValues(medicine, today) : getDraftValues(draft ?? MANUAL_ENTRY_DRAFT, today),
  )
  const form = useForm({ defaultValues, resolver: validateMedicineForm, mode: 'onChange' })
  const isScheduled = useWatch({ control: form.control, name: 'isScheduled' })
  const firstStep = defaultValues.name !== '' && defaultValues.form !== null ? 'schedule' : 'details'
  const [step, setStep] = useState(firstStep)
  const defaultPharmacyId = useDefaultPharmacyId(member, medicine)
  const saveMedicine = useSaveMedicineMutation(member.id, medicine?.id)
  const showDetails = () => setStep('details')
  const showOtherStep = step === 'details' ? submitDetails : showDetails
  const returnToFirstStep = step === firstStep ? undefined : showOtherStep

  async function submitDetails() {
    if (await form.trigger(['name', 'form'], { shouldFocus: true })) {
      setStep('schedule')
    }
  }

  function submitValues(values: MedicineFormValues) {
    saveMedicine.mutate({
      name: values.name,
      strength: values.strength.trim() || null,
      form: values.form ?? 'other',
      unit: values.unit,
      pharmacyId: values.pharmacyId ?? defaultPharmacyId,
      schedules: buildSchedules(values),
      // Doses may have been taken since the form opened, so an untouched stock must not overwrite the server's.
      ...(values.stock !== defaultValues.stock && { pillsLeft: parseQuantity(values.stock) }),
    })
  }

  const { title, ...submitProps } =
    step === 'details'
      ? {
          title: medicine ? t('medicine.editTitle') : t('medicine.add'),
          submitLabel: t('common.continue'),
          onSubmit: submitDetails,
        }
      : {
          title: t('schedule.title'),
          submitLabel: isScheduled && medicine === undefined ? t('schedule.saveAndRemind') : t('common.save'),
          onSubmit: form.handleSubmit(submitValues),
        }

  return (
    <FormScreen
      {...submitProps}
      header={
        <StackHeader title={title} onBack={returnToFirstStep}>
          {headerControls}
        </StackHeader>
      }
      isDirty={form.formState.isDirty || draft !== undefined}
      mutation={saveMedicine}
      onSaved={onSaved}
    >
      <FormProvider {...form}>
        {step === 'details' ? (
          <DetailsStep defaultPharmacyId={defaultPharmacyId ?? member.pharmacyId} />
        ) : (
          <ScheduleStep member={member} medicine={medicine} onEditDetails={showDetails} />
        )}
      </FormProvider>
      {returnToFirstStep && <AndroidBackHandler onBack={returnToFirstStep} />}
    </FormScreen>
  )
}
