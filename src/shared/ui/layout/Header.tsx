import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { SCREEN_MARGIN, spacing } from '@/shared/theme'

import { IconButton } from '../controls/IconButton'
import { Row } from '../primitives/Flex'
import { Text } from '../primitives/Text'

interface HeaderProps {
  title?: string
  /** Controls at the end of the header. */
  children?: ReactNode
}

/** The header of a pushed screen. */
export function StackHeader({ title, onBack, children }: HeaderProps & { onBack?(): void }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()

  return (
    <Row gap="xs" wrap={children !== undefined} style={[styles.stackHeader, { marginTop: insets.top }]}>
      <IconButton icon={ArrowLeft} accessibilityLabel={t('common.back')} onPress={onBack ?? navigation.goBack} />
      {title !== undefined && (
        <Text role="heading" variant="title" numberOfLines={2} style={styles.stackTitle}>
          {title}
        </Text>
      )}
      {children !== undefined && (
        <Row gap="xs" style={styles.stackControls}>
          {children}
        </Row>
      )}
    </Row>
  )
}

/** The header of a tab. */
export function TabHeader({ title, children }: HeaderProps) {
  const insets = useSafeAreaInsets()

  return (
    <Row wrap style={[styles.tabHeader, { marginTop: insets.top }]}>
      <Text role="heading" variant="heading" style={styles.tabTitle}>
        {title}
      </Text>
      <Row wrap style={styles.tabControls}>
        {children}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  stackHeader: { paddingLeft: spacing.xs, paddingRight: SCREEN_MARGIN, paddingTop: spacing.sm },
  stackTitle: { flexGrow: 1, paddingVertical: spacing.xs },
  stackControls: { marginLeft: 'auto' },
  tabHeader: {
    minHeight: 60,
    alignContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  tabTitle: { flexGrow: 1 },
  tabControls: { maxWidth: '100%' },
})
