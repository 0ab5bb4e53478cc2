import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useIsOnline } from '@/shared/api'
import { useDisclosure } from '@/shared/lib'
import { spacing } from '@/shared/theme'

import { IconButton } from '../controls/IconButton'
import { ConfirmSheet } from './ConfirmSheet'

interface DeleteButtonProps {
  name: string
  /** Says what will be lost. */
  message: string
  mutation: { mutate(): void; isPending: boolean; error: Error | null }
}

/** A trash icon that confirms in a sheet. The sheet closes when the deleted record unmounts this button. */
export function DeleteButton({ name, message, mutation }: DeleteButtonProps) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const sheet = useDisclosure()

  return (
    <View style={styles.container}>
      <IconButton
        icon={Trash}
        iconSize={20}
        color="secondaryText"
        accessibilityLabel={t('common.deleteNamed', { name })}
        isDisabled={!isOnline}
        onPress={sheet.open}
      />
      <ConfirmSheet
        disclosure={sheet}
        title={t('common.deleteTitle', { name })}
        message={message}
        confirmLabel={t('common.delete')}
        mutation={mutation}
        onConfirm={mutation.mutate}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the end of the row.
  container: { marginRight: -spacing.md },
})
