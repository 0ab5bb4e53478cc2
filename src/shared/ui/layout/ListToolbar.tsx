import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SCREEN_MARGIN, spacing } from '@/shared/theme'

/** Holds controls that stay in place above a list. */
export function ListToolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.md, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.xs, paddingBottom: spacing.sm },
})
