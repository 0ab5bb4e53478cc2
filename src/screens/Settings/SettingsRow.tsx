import { type IconAppearance, IconTile, ListRow, Text } from '@/shared/ui'

export interface SettingsRowProps extends IconAppearance {
  title: string
  valueText?: string
  onPress(): void
}

export function SettingsRow({ title, valueText, onPress, ...appearance }: SettingsRowProps) {
  return (
    <ListRow
      title={title}
      leading={<IconTile {...appearance} size="small" />}
      trailing={valueText !== undefined && <Text color="secondaryText">{valueText}</Text>}
      onPress={onPress}
    />
  )
}
