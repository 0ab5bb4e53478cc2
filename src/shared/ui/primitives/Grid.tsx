import { Children, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/shared/theme'

interface GridProps {
  columnCount: number
  children: ReactNode
}

export function Grid({ columnCount, children }: GridProps) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>{child}</View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
})
