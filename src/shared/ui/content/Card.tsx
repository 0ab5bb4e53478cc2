import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { type StyleProp, View, type ViewStyle } from 'react-native'

import { createStylesHook, radius, spacing } from '@/shared/theme'

import { Touchable } from '../primitives/Touchable'

interface CardProps {
  children: ReactNode
  /** Makes the whole card one button, so it must not contain another. */
  onPress?(): void
  style?: StyleProp<ViewStyle>
}

export function Card({ children, onPress, style }: CardProps) {
  const styles = useStyles()

  if (onPress === undefined) {
    return <View style={[styles.card, style]}>{children}</View>
  }
  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  )
}

export function Divider() {
  return <View style={useStyles().divider} />
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles()

  return (
    <Card style={styles.listCard}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  )
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  listCard: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.divider },
}))
