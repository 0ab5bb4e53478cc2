import Paperclip from 'lucide-react-native/icons/paperclip'
import Pencil from 'lucide-react-native/icons/pencil'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { MAX_CART_ITEMS, MAX_TEST_NAME_LENGTH, useCart } from '@/entities/lab-package'
import { spacing } from '@/shared/theme'
import { Button, Column, Row, TextButton, TextField } from '@/shared/ui'

function CustomTestField({ draft }: { draft: string }) {
  const { t } = useTranslation()
  const cart = useCart()

  function submitDraft() {
    cart.addCustomTest(draft)
    cart.setCustomTestDraft(null)
  }

  return (
    <Row style={styles.row}>
      <Column flex={1}>
        <TextField
          autoFocus={draft === ''}
          autoCorrect={false}
          label={t('prescription.testName')}
          placeholder={t('prescription.testNameExample')}
          maxLength={MAX_TEST_NAME_LENGTH}
          returnKeyType="done"
          value={draft}
          onChangeText={cart.setCustomTestDraft}
          onSubmitEditing={submitDraft}
        />
      </Column>
      <Button
        variant="tonal"
        size="small"
        label={draft.trim() === '' ? t('common.close') : t('common.add')}
        onPress={submitDraft}
      />
    </Row>
  )
}

interface AddTestsRowProps {
  canAddPrescription: boolean
  onAddPrescription(): void
}

/** The ways to book a test that is not chosen from the catalog. */
export function AddTestsRow({ canAddPrescription, onAddPrescription }: AddTestsRowProps) {
  const { t } = useTranslation()
  const cart = useCart()

  if (cart.customTestDraft !== null) {
    return <CustomTestField draft={cart.customTestDraft} />
  }
  return (
    <Row wrap gap="xl" justify="space-between" style={styles.row}>
      {canAddPrescription && (
        <TextButton icon={Paperclip} label={t('prescription.add')} requiresNetwork onPress={onAddPrescription} />
      )}
      {cart.customTests.length < MAX_CART_ITEMS && (
        <TextButton icon={Pencil} label={t('prescription.typeTest')} onPress={() => cart.setCustomTestDraft('')} />
      )}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.lg },
})
