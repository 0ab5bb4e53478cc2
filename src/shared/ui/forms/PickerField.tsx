import { Keyboard } from 'react-native'

import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import { fieldContentStyle, FieldFrame } from './FieldFrame'

interface PickerFieldProps {
  label: string
  valueText: string | undefined
  error?: string
  onPress(): void
}

/** Looks like a TextField, and opens a picker. */
export function PickerField({ label, valueText, error, onPress }: PickerFieldProps) {
  function handlePress() {
    Keyboard.dismiss()
    onPress()
  }

  return (
    <FieldFrame error={error}>
      <Touchable onPress={handlePress} style={fieldContentStyle}>
        <Text variant={valueText === undefined ? 'label' : 'caption'} weight="regular" color="secondaryText">
          {label}
        </Text>
        {valueText !== undefined && (
          <Text variant="label" weight="regular">
            {valueText}
          </Text>
        )}
      </Touchable>
    </FieldFrame>
  )
}
