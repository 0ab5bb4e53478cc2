import { createStylesHook, MIN_TOUCH_TARGET, radius, spacing } from '@/shared/theme'

import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

interface ChoiceTileProps {
  label: string
  /** Small text above the label, which is then drawn larger. */
  caption?: string
  isSelected: boolean
  /** Drawn with a dashed outline but still pressable, so that a press can explain why it is unavailable. */
  isDimmed?: boolean
  accessibilityLabel?: string
  onPress(): void
}

export function ChoiceTile({ label, caption, isSelected, isDimmed, accessibilityLabel, onPress }: ChoiceTileProps) {
  const styles = useStyles()
  const unselectedColor = isDimmed ? 'secondaryText' : 'text'

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={[styles.tile, isSelected ? styles.selected : isDimmed && styles.dimmed]}
    >
      {caption !== undefined && (
        <Text variant="caption" weight="medium" color={isSelected ? 'onPrimary' : 'secondaryText'}>
          {caption}
        </Text>
      )}
      <Text
        variant={caption === undefined ? 'body' : 'title'}
        weight={caption === undefined ? 'medium' : 'bold'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 58,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dimmed: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.background },
}))
