import FlaskConical from 'lucide-react-native/icons/flask-conical'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'

import { CategoryIcon, useCart } from '@/entities/lab-package'
import { formatRupees } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { EmptyCard, IconButton, ListCard, ListRow, Section, Text, TextButton } from '@/shared/ui'

export function CartSection({ unavailablePackageId }: { unavailablePackageId: string | undefined }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const cart = useCart()

  return (
    <Section
      title={t('booking.tests')}
      action={<TextButton label={t('booking.addMore')} onPress={() => navigation.popTo('Tabs', { screen: 'Tests' })} />}
    >
      {cart.packages.length === 0 ? (
        <EmptyCard
          icon={FlaskConical}
          tone="teal"
          title={t('booking.emptyCartTitle')}
          message={t('booking.emptyCartMessage')}
        />
      ) : (
        <ListCard>
          {cart.packages.map(({ id, name, category, tests, offerPricePaise }) => (
            <ListRow
              key={id}
              leading={<CategoryIcon category={category} />}
              title={name}
              subtitle={
                id === unavailablePackageId ? (
                  <Text color="red">{t('booking.packageUnavailable')}</Text>
                ) : (
                  t('catalog.testCount', { count: tests.length })
                )
              }
              trailing={<Text variant="label">{formatRupees(offerPricePaise)}</Text>}
              action={
                <IconButton
                  icon={X}
                  iconSize={18}
                  color="secondaryText"
                  accessibilityLabel={t('catalog.removeNamed', { name })}
                  onPress={() => cart.removePackage(id)}
                />
              }
            />
          ))}
        </ListCard>
      )}
    </Section>
  )
}
