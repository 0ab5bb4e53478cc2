import { View } from 'react-native'

import { createStylesHook, radius, spacing } from '@/shared/theme'

import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import type { SelectProps } from './select'

export function SegmentedControl<Value>({ options, value, onChange }: SelectProps<Value>) {
  const styles = useStyles()

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text weight="medium" color={isSelected ? 'text' : 'secondaryText'} align="center">
              {option.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.control,
    backgroundColor: colors.divider,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 34,
    padding: spacing.xs,
    borderRadius: radius.control - 3,
  },
  selectedSegment: { backgroundColor: colors.card },
}))
