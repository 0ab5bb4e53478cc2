import { StyleSheet } from 'react-native'

import { type ColorName, MIN_TOUCH_TARGET, radius, type Tone, useTheme } from '@/shared/theme'

import { Icon, type IconComponent } from '../primitives/Icon'
import { Touchable } from '../primitives/Touchable'

interface IconButtonProps {
  icon: IconComponent
  accessibilityLabel: string
  onPress(): void
  color?: ColorName
  /** Draws the button on a tinted tile. */
  tone?: Tone
  iconSize?: number
  isDisabled?: boolean
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  tone,
  iconSize = 24,
  isDisabled,
}: IconButtonProps) {
  const { tints } = useTheme()

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, tone && { backgroundColor: tints[tone] }, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={tone ?? color} size={iconSize} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.38 },
})
