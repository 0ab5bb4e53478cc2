import { type ReactNode, useId, useState } from 'react'
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native'
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { createStylesHook, radius, spacing, useTheme } from '@/shared/theme'

interface GradientPanelProps {
  /** A 'header' spans the screen and has only its bottom corners rounded. */
  variant?: 'card' | 'header'
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

export function GradientPanel({ variant = 'card', style, children }: GradientPanelProps) {
  const styles = useStyles()
  const { colors } = useTheme()
  const gradientId = useId()
  const [height, setHeight] = useState(0)

  return (
    <View style={[styles.panel, styles[variant], style]}>
      <View aria-hidden style={StyleSheet.absoluteFill} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.gradientStart} />
              <Stop offset="1" stopColor={colors.gradientEnd} />
            </LinearGradient>
          </Defs>
          {/* Native SVG caches a shape's path, so a percentage does not follow a resize unless the shape remounts. */}
          <Rect key={height} width="100%" height="100%" fill={`url(#${gradientId})`} />
          <Circle cx="86%" cy={30} r={125} fill={colors.gradientHighlight} />
        </Svg>
      </View>
      {children}
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { overflow: 'hidden', backgroundColor: colors.gradientStart },
  card: { gap: spacing.xs, padding: 20, borderRadius: radius.card },
  header: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
}))
