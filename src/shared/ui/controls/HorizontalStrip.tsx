import { Children, type ReactNode, useEffect, useRef, useState } from 'react'
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native'

import { SCREEN_MARGIN, spacing } from '@/shared/theme'

interface HorizontalStripProps {
  /** The child to scroll to the center, or -1 for none. */
  selectedIndex: number
  children: ReactNode
}

/** A row that scrolls sideways to the screen's edges. */
export function HorizontalStrip({ selectedIndex, children }: HorizontalStripProps) {
  const scrollViewRef = useRef<ScrollView>(null)
  const [stripWidth, setStripWidth] = useState(0)
  const [centerXByIndex, setCenterXByIndex] = useState<Record<number, number>>({})
  const selectedCenterX = centerXByIndex[selectedIndex]
  useEffect(() => {
    if (selectedCenterX !== undefined && stripWidth > 0) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenterX - stripWidth / 2) })
    }
  }, [selectedCenterX, stripWidth])

  function recordChildLayout(index: number, { x, width }: LayoutRectangle) {
    setCenterXByIndex(previous => ({ ...previous, [index]: x + width / 2 }))
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={event => setStripWidth(event.nativeEvent.layout.width)}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {Children.toArray(children).map((child, index) => (
        <View key={index} onLayout={event => recordChildLayout(index, event.nativeEvent.layout)} style={styles.cell}>
          {child}
        </View>
      ))}
    </ScrollView>
  )
}

// A child's hit slop reaches no further than its parent.
const HIT_SLOP_PADDING = 6

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -HIT_SLOP_PADDING },
  stripContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
  cell: { paddingVertical: HIT_SLOP_PADDING },
})
