import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { useTheme } from '@/shared/theme'

import { Column } from '../primitives/Flex'

interface ProgressRingProps {
  /** From 0 to 1. The ring is decorative: text or a label beside it must state the same value. */
  fraction: number
  diameter: number
  children: ReactNode
}

export function ProgressRing({ fraction, diameter, children }: ProgressRingProps) {
  const { colors } = useTheme()
  const strokeWidth = diameter / 10
  const circle = { cx: diameter / 2, cy: diameter / 2, r: (diameter - strokeWidth) / 2, fill: 'none', strokeWidth }
  const circumference = 2 * Math.PI * circle.r

  return (
    <Column align="center" justify="center" style={{ width: diameter, height: diameter }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors.divider} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </Column>
  )
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
})
