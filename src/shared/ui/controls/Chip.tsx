import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'

import { createStylesHook, radius } from '@/shared/theme'

import { Icon } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import { HorizontalStrip } from './HorizontalStrip'
import type { SelectProps } from './select'

interface ChipProps {
  label: string
  onPress(): void
  /** Makes the chip a radio button. */
  isSelected?: boolean
  leading?: ReactNode
  hasMenu?: boolean
  accessibilityLabel?: string
}

export function Chip({ label, onPress, isSelected, leading, hasMenu, accessibilityLabel }: ChipProps) {
  const styles = useStyles()

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      hitSlop={6}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {leading}
      <Text weight="medium" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
        {label}
      </Text>
      {hasMenu && <Icon icon={ChevronDown} size={16} />}
    </Touchable>
  )
}

export function ChipSelect<Value>({ options, value, onChange }: SelectProps<Value>) {
  return (
    <HorizontalStrip selectedIndex={options.findIndex(option => option.value === value)}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalStrip>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
