import { useWindowDimensions } from 'react-native'

import { type ColorName, typography } from '@/shared/theme'

import { Column, Row } from '../primitives/Flex'
import { Icon, type IconComponent } from '../primitives/Icon'
import { Text } from '../primitives/Text'

interface IconLabelProps {
  icon: IconComponent
  label: string
  variant?: 'caption' | 'body'
  color?: ColorName
}

/** Text after a small icon, which aligns with its first line. */
export function IconLabel({ icon, label, variant = 'caption', color = 'secondaryText' }: IconLabelProps) {
  const { fontSize, lineHeight } = typography[variant]
  const { fontScale } = useWindowDimensions()

  return (
    <Row gap="xs" align="flex-start">
      <Column justify="center" style={{ width: fontSize + 4, height: lineHeight * fontScale }}>
        <Icon icon={icon} color={color} size={fontSize + 2} />
      </Column>
      <Text variant={variant} color={color}>
        {label}
      </Text>
    </Row>
  )
}
