import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'

import { useIsOnline } from '@/shared/api'
import { useDisclosure } from '@/shared/lib'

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
    <>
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
    </>
  )
}
