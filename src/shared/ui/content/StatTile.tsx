import { StyleSheet } from 'react-native'

import { spacing } from '@/shared/theme'

import { Icon, type IconComponent } from '../primitives/Icon'
import { Text } from '../primitives/Text'
import { Card } from './Card'

interface StatTileProps {
  icon: IconComponent
  value: string
  label: string
}

export function StatTile({ icon, value, label }: StatTileProps) {
  return (
    <Card style={styles.tile}>
      <Icon icon={icon} color="primary" />
      <Text variant="label" align="center">
        {value}
      </Text>
      <Text variant="caption" color="secondaryText" align="center">
        {label}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
})
