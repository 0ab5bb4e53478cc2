import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { spacing } from '@/shared/theme'

import { Column, Row } from '../primitives/Flex'
import { Icon } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

interface RowContentProps {
  title: string
  /** A string, or nested Text elements. */
  subtitle?: ReactNode
  leading?: ReactNode
  trailing?: ReactNode
  hasChevron?: boolean
}

/** A leading tile, two lines of text and a trailing element, without padding. */
export function RowContent({ title, subtitle, leading, trailing, hasChevron }: RowContentProps) {
  return (
    <Row gap="md">
      {leading}
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && <Text color="secondaryText">{subtitle}</Text>}
      </Column>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="secondaryText" />}
    </Row>
  )
}

interface ListRowProps extends Omit<RowContentProps, 'hasChevron'> {
  onPress?(): void
  /** A control beside the row. Unlike `trailing`, it is outside the row's own button. */
  action?: ReactNode
}

export function ListRow({ onPress, action, ...contentProps }: ListRowProps) {
  return (
    <Row>
      {onPress === undefined ? (
        <Column style={styles.content}>
          <RowContent {...contentProps} />
        </Column>
      ) : (
        <Touchable onPress={onPress} style={styles.content}>
          <RowContent {...contentProps} hasChevron={action === undefined} />
        </Touchable>
      )}
      {action}
    </Row>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingVertical: spacing.md },
})
