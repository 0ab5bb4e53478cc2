import { StyleSheet } from 'react-native'

import { useIsOnline } from '@/shared/api'
import { type ColorName, MIN_TOUCH_TARGET, spacing, typography } from '@/shared/theme'

import { Icon } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'
import type { ButtonProps } from './Button'

interface TextButtonProps extends Omit<ButtonProps, 'variant' | 'size' | 'isPending'> {
  color?: ColorName
}

export function TextButton({ label, onPress, icon, color = 'primary', accessibilityLabel, ...props }: TextButtonProps) {
  const isOnline = useIsOnline()
  const isDisabled = props.isDisabled || (props.requiresNetwork && !isOnline)
  const labelColor = isDisabled ? 'outline' : color

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      hitSlop={{ left: spacing.md, right: spacing.md }}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon icon={icon} color={labelColor} size={18} />}
      <Text weight="medium" color={labelColor}>
        {label}
      </Text>
    </Touchable>
  )
}

// The padding makes the touch target; the negative margin keeps it out of the layout.
const TOUCH_PADDING = (MIN_TOUCH_TARGET - typography.body.lineHeight) / 2

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: TOUCH_PADDING,
    marginVertical: -TOUCH_PADDING,
  },
})
