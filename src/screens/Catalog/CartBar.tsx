import ArrowRight from 'lucide-react-native/icons/arrow-right'
import { useTranslation } from 'react-i18next'

import { useCart, useCartPackages } from '@/entities/lab-package'
import { useIsOnline } from '@/shared/api'
import { formatRupees, sumBy } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { createStylesHook, radius, SCREEN_MARGIN, spacing } from '@/shared/theme'
import { Column, Icon, Text, Touchable } from '@/shared/ui'

export function CartBar() {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const isOnline = useIsOnline()
  const { itemCount } = useCart()
  const packages = useCartPackages()

  if (itemCount === 0) {
    return null
  }
  const amount = formatRupees(sumBy(packages, labPackage => labPackage.offerPricePaise))
  const color = isOnline ? 'onPrimary' : 'secondaryText'
  return (
    <Touchable
      disabled={!isOnline}
      onPress={() => navigation.navigate('Booking')}
      style={[styles.bar, !isOnline && styles.disabledBar]}
    >
      <Column flex={1}>
        <Text variant="label" color={color}>
          {itemCount === packages.length
            ? t('catalog.cartSummary', { count: itemCount, amount })
            : t('catalog.itemCount', { count: itemCount })}
        </Text>
      </Column>
      <Text variant="label" color={color}>
        {t('catalog.chooseSlot')}
      </Text>
      <Icon icon={ArrowRight} color={color} size={18} />
    </Touchable>
  )
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: spacing.md,
    left: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  disabledBar: { backgroundColor: colors.divider },
}))
