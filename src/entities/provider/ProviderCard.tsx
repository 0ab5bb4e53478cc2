import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { useTranslation } from 'react-i18next'

import { createStylesHook, spacing } from '@/shared/theme'
import { Button, Card, Column, Icon, IconTile, Row, Text, Touchable } from '@/shared/ui'

import { PROVIDER_APPEARANCES } from './appearance'
import { describeProvider, formatDistance } from './format'
import { ProviderRating } from './ProviderRating'
import type { NearbyProvider } from './queries'

const ICON_TILE_WIDTH = 44

interface ProviderCardProps {
  provider: NearbyProvider
  isSelected: boolean
  onPress(): void
  onOpen(): void
}

export function ProviderCard({ provider, isSelected, onPress, onOpen }: ProviderCardProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const actionName = provider.type === 'chemist' ? 'view' : 'book'

  return (
    <Card style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable hitSlop={spacing.md} onPress={onPress}>
        <Row gap="md">
          <IconTile {...PROVIDER_APPEARANCES[provider.type]} />
          <Column flex={1}>
            <Row gap="xs">
              <Text variant="label">{provider.name}</Text>
              <Icon icon={BadgeCheck} color="primary" size={16} />
            </Row>
            <Text color="secondaryText">{`${describeProvider(provider)} · ${formatDistance(provider.distanceKm)}`}</Text>
          </Column>
        </Row>
      </Touchable>
      <Row style={styles.footer}>
        <Column flex={1}>
          <ProviderRating provider={provider} />
        </Column>
        <Button
          size="small"
          variant="tonal"
          label={t(`nearby.${actionName}`)}
          accessibilityLabel={t(`nearby.${actionName}Named`, { name: provider.name })}
          onPress={onOpen}
        />
      </Row>
    </Card>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  footer: { marginLeft: ICON_TILE_WIDTH + spacing.md },
  selectedCard: { boxShadow: `inset 0 0 0 2px ${colors.primary}` },
}))
