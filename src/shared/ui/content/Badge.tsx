import { StyleSheet } from 'react-native'

import { radius, spacing, type Tone, useTheme } from '@/shared/theme'

import { Row } from '../primitives/Flex'
import { Icon, type IconComponent } from '../primitives/Icon'
import { Text } from '../primitives/Text'

interface BadgeProps {
  label: string
  tone: Tone
  icon?: IconComponent
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const { tints } = useTheme()

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="caption" weight="medium" color={tone}>
        {label}
      </Text>
    </Row>
  )
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: radius.badge },
})
