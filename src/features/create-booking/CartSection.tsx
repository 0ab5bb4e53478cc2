import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { CustomTestRow, PrescriptionRow } from '@/entities/booking'
import { CategoryIcon, useCart, useCartPackages } from '@/entities/lab-package'
import { formatRupees } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { spacing, useTheme } from '@/shared/theme'
import { Column, IconButton, ListCard, ListRow, Section, Text, TextButton } from '@/shared/ui'

import { AddTestsRow } from './AddTestsRow'

function RemoveButton({ name, onPress }: { name: string; onPress(): void }) {
  const { t } = useTranslation()

  return (
    <Column style={styles.removeButton}>
      <IconButton
        icon={X}
        iconSize={18}
        color="secondaryText"
        accessibilityLabel={t('catalog.removeNamed', { name })}
        onPress={onPress}
      />
    </Column>
  )
}

interface CartSectionProps {
  unavailablePackageId: string | undefined
  needsQuote: boolean
  isUploading: boolean
  onAddPrescription(): void
}

export function CartSection({ unavailablePackageId, needsQuote, isUploading, onAddPrescription }: CartSectionProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const navigation = useRootNavigation()
  const cart = useCart()
  const packages = useCartPackages()
  const hasPrescription = cart.prescriptionFileId !== null

  return (
    <Section
      title={t('booking.tests')}
      action={<TextButton label={t('booking.addMore')} onPress={() => navigation.popTo('Tabs', { screen: 'Tests' })} />}
    >
      <ListCard>
        {cart.itemCount === 0 && !isUploading && (
          <ListRow
            leading={<CategoryIcon category="other" />}
            title={t('booking.emptyCartTitle')}
            subtitle={t('booking.emptyCartMessage')}
          />
        )}
        {packages.map(({ id, name, category, testCount, offerPricePaise }) => (
          <ListRow
            key={id}
            leading={<CategoryIcon category={category} />}
            title={name}
            subtitle={
              id === unavailablePackageId ? (
                <Text color="red">{t('booking.packageUnavailable')}</Text>
              ) : (
                t('catalog.testCount', { count: testCount })
              )
            }
            trailing={<Text variant="label">{formatRupees(offerPricePaise)}</Text>}
            action={<RemoveButton name={name} onPress={() => cart.removePackage(id)} />}
          />
        ))}
        {cart.customTests.map(name => (
          <CustomTestRow
            key={name}
            name={name}
            action={<RemoveButton name={name} onPress={() => cart.removeCustomTest(name)} />}
          />
        ))}
        {isUploading && !hasPrescription && (
          <PrescriptionRow
            fileId={null}
            subtitle={t('prescription.uploading')}
            action={<ActivityIndicator aria-hidden color={colors.primary} />}
          />
        )}
        {hasPrescription && (
          <PrescriptionRow
            fileId={cart.prescriptionFileId}
            subtitle={needsQuote ? t('prescription.testsToBePriced') : t('prescription.attachedOnly')}
            action={<RemoveButton name={t('prescription.title')} onPress={() => cart.setPrescription(null)} />}
          />
        )}
        <AddTestsRow canAddPrescription={!hasPrescription && !isUploading} onAddPrescription={onAddPrescription} />
      </ListCard>
    </Section>
  )
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the card's content edge.
  removeButton: { marginHorizontal: -spacing.md },
})
