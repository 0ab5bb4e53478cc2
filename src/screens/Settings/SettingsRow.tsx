import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { StyleSheet } from 'react-native'

import { spacing } from '@/shared/theme'
import { Icon, type IconAppearance, IconTile, Row, Text, Touchable } from '@/shared/ui'

export interface SettingsRowProps extends IconAppearance {
  title: string
  valueText?: string
  onPress(): void
}

export function SettingsRow({ title, valueText, onPress, ...appearance }: SettingsRowProps) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile {...appearance} size="small" />
      <Row wrap flex={1} gap="xs" justify="space-between">
        <Text variant="label">{title}</Text>
        {valueText !== undefined && <Text color="secondaryText">{valueText}</Text>}
      </Row>
      <Icon icon={ChevronRight} color="secondaryText" />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
})
