import { useDisclosure } from '@/shared/lib'
import { type SelectProps, SelectSheet } from '@/shared/ui'

import { SettingsRow, type SettingsRowProps } from './SettingsRow'

type PreferenceRowProps<Value> = Pick<SettingsRowProps, 'title' | 'icon' | 'tone'> & SelectProps<Value>

export function PreferenceRow<Value>({ title, icon, tone, ...selectProps }: PreferenceRowProps<Value>) {
  const sheet = useDisclosure()
  const selectedOption = selectProps.options.find(option => option.value === selectProps.value)

  return (
    <>
      <SettingsRow title={title} icon={icon} tone={tone} valueText={selectedOption?.label} onPress={sheet.open} />
      <SelectSheet disclosure={sheet} title={title} {...selectProps} />
    </>
  )
}
