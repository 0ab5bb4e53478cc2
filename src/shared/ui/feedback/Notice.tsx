import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import { radius, spacing, useTheme } from '@/shared/theme'

import type { IconAppearance } from '../content/IconTile'
import { Column, Row } from '../primitives/Flex'
import { Icon } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Touchable } from '../primitives/Touchable'

interface NoticeProps extends IconAppearance {
  title: string
  message?: string
  /** A control at the end of the strip. Use either this or `onPress`. */
  action?: ReactNode
  onPress?(): void
}

/** A tinted alert strip. */
export function Notice({ icon, tone, title, message, action, onPress }: NoticeProps) {
  const { tints } = useTheme()
  const strip = (
    <Row gap="md" style={[styles.strip, { backgroundColor: tints[tone] }]}>
      <Icon icon={icon} color={tone} size={22} />
      <Column flex={1} accessible={!onPress} role={tone === 'red' && !onPress ? 'alert' : undefined}>
        <Text weight="medium" color={tone}>
          {title}
        </Text>
        {message !== undefined && <Text color={tone}>{message}</Text>}
      </Column>
      {action}
      {onPress && <Icon icon={ChevronRight} color={tone} />}
    </Row>
  )

  return onPress ? <Touchable onPress={onPress}>{strip}</Touchable> : strip
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.card },
})
