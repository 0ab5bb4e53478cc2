import { ActivityIndicator } from 'react-native'

import { useIsOnline } from '@/shared/api'
import { type ColorName, createStylesHook, radius, spacing, useTheme } from '@/shared/theme'

import { Icon, type IconComponent } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

const LABEL_COLORS = {
  primary: 'onPrimary',
  tonal: 'green',
  outline: 'primary',
  danger: 'onPrimary',
  dangerOutline: 'red',
  disabled: 'secondaryText',
} satisfies Record<string, ColorName>

export interface ButtonProps {
  label: string
  onPress(): void
  variant?: Exclude<keyof typeof LABEL_COLORS, 'disabled'>
  size?: 'large' | 'small'
  icon?: IconComponent
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isPending?: boolean
  /** Disables the button while the phone is offline. */
  requiresNetwork?: boolean
  accessibilityLabel?: string
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', size = 'large', icon, isPending = false, accessibilityLabel } = props
  const styles = useStyles()
  const { colors } = useTheme()
  const isOnline = useIsOnline()
  const isDisabled = props.isDisabled || (props.requiresNetwork && !isOnline)
  const appearance = isDisabled ? 'disabled' : variant
  const color = LABEL_COLORS[appearance]

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      hitSlop={spacing.xs}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[appearance]]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isPending && icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant={size === 'large' ? 'label' : 'body'} weight="medium" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 52, borderRadius: radius.card },
  small: { minHeight: 40, borderRadius: radius.control },
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: tints.green },
  outline: { borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.red },
  dangerOutline: { borderWidth: 1, borderColor: colors.outline },
  disabled: { backgroundColor: colors.divider },
}))
