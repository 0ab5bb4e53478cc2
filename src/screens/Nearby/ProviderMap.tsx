import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type NearbyProvider, PROVIDER_APPEARANCES, type ProviderFilter } from '@/entities/provider'
import { useServices } from '@/shared/services'
import { createStylesHook, radius, spacing } from '@/shared/theme'
import { Icon } from '@/shared/ui'

interface ProviderMapProps {
  filter: ProviderFilter
  providers: NearbyProvider[]
  selectedId: string | undefined
  onSelect(providerId: string): void
}

export function ProviderMap({ filter, providers, selectedId, onSelect }: ProviderMapProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { AreaMap } = useServices().device

  if (AreaMap === null) {
    return null
  }
  const markers = providers.map(({ id, lat, lng, name, type }) => {
    const isSelected = id === selectedId
    const { icon, tone } = PROVIDER_APPEARANCES[type]
    const pin = (
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Icon icon={icon} color={isSelected ? 'onPrimary' : tone} size={16} />
      </View>
    )
    return { id, lat, lng, isSelected, pin, accessibilityLabel: t('nearby.showOnMap', { name }) }
  })
  return (
    <View style={styles.map}>
      <AreaMap center={filter} radiusKm={filter.radius} markers={markers} onMarkerPress={onSelect} />
    </View>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  map: { height: '27%', marginBottom: spacing.sm, backgroundColor: colors.divider },
  pin: {
    padding: 6,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedPin: { borderColor: colors.primary, backgroundColor: colors.primary },
}))
