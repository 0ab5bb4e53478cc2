import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { Button } from '@/shared/ui'

import { useCart } from './cart'
import type { LabPackage } from './queries'

export function CartButton({ labPackage, addLabel }: { labPackage: LabPackage; addLabel: string }) {
  const { t } = useTranslation()
  const cart = useCart()

  if (cart.hasPackage(labPackage.id)) {
    return (
      <Button
        size="small"
        variant="tonal"
        icon={Check}
        label={t('catalog.added')}
        accessibilityLabel={t('catalog.removeNamed', { name: labPackage.name })}
        onPress={() => cart.removePackage(labPackage.id)}
      />
    )
  }
  return (
    <Button
      size="small"
      variant="outline"
      icon={Plus}
      label={addLabel}
      accessibilityLabel={t('catalog.addNamed', { name: labPackage.name })}
      requiresNetwork
      onPress={() => cart.addPackage(labPackage)}
    />
  )
}
