import type { ReactNode } from 'react'
import { ScrollView, StyleSheet } from 'react-native'

import { SCREEN_MARGIN, spacing } from '@/shared/theme'

/** A row that scrolls sideways to the screen's edges. */
export function HorizontalStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -6 },
  stripContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
})
