import { StyleSheet, View } from 'react-native'

import { type ColorName, radius, useTheme } from '@/shared/theme'

interface ProgressBarProps {
  /** From 0 to 1. The bar is decorative: text beside it must state the same value. */
  fraction: number
  color?: ColorName
  trackColor?: ColorName
}

export function ProgressBar({ fraction, color = 'primary', trackColor = 'divider' }: ProgressBarProps) {
  const { colors } = useTheme()

  return (
    <View style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width: `${Math.min(fraction, 1) * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
})
