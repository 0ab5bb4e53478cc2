import { useController } from 'react-hook-form'

import type { MedicineFormValues } from './formValues'

export function useFormField<Name extends keyof MedicineFormValues>(name: Name) {
  const { field, fieldState } = useController<MedicineFormValues, Name>({ name })
  const setValue: (value: MedicineFormValues[Name]) => void = field.onChange
  return { value: field.value, setValue, error: fieldState.error?.message }
}
