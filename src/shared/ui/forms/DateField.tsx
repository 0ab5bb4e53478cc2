import { View } from 'react-native'

import { combineIst, formatFullDate, getIstDate, useDisclosure } from '@/shared/lib'

import { DateTimePicker } from './DateTimePicker'
import { PickerField } from './PickerField'

/** Every date is an IST calendar date as YYYY-MM-DD. */
interface DateFieldProps {
  label: string
  value: string | undefined
  /** The date that the picker opens on while `value` is undefined. */
  initialDate: string
  minimumDate?: string
  maximumDate?: string
  error?: string
  formatValue?(date: string): string
  onChange(date: string): void
}

export function DateField(props: DateFieldProps) {
  const { label, value, initialDate, minimumDate, maximumDate, error, formatValue = formatFullDate, onChange } = props
  const picker = useDisclosure()

  return (
    <View>
      <PickerField label={label} valueText={value && formatValue(value)} error={error} onPress={picker.open} />
      <DateTimePicker
        disclosure={picker}
        mode="date"
        title={label}
        value={combineIst(value ?? initialDate, '12:00')}
        minimumDate={minimumDate === undefined ? undefined : combineIst(minimumDate)}
        maximumDate={maximumDate === undefined ? undefined : combineIst(maximumDate, '23:59')}
        onConfirm={date => onChange(getIstDate(date))}
      />
    </View>
  )
}
