import { ChoiceTile } from '../controls/ChoiceTile'
import type { SelectProps } from '../controls/select'
import { Column } from '../primitives/Flex'
import { Grid } from '../primitives/Grid'
import { Text } from '../primitives/Text'
import { FieldError } from './FieldFrame'

interface ChoiceFieldProps<Value> extends SelectProps<Value> {
  label: string
  error?: string
}

export function ChoiceField<Value>({ label, options, value, error, onChange }: ChoiceFieldProps<Value>) {
  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Grid columnCount={options.length}>
        {options.map(option => (
          <ChoiceTile
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Grid>
      <FieldError message={error} />
    </Column>
  )
}
