import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '../sheets/ConfirmSheet'

/** Asks before the user leaves a screen with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action))

  if (blockedAction === null) {
    return null
  }
  return (
    <ConfirmSheet
      disclosure={{ isOpen: true, close: () => setBlockedAction(null) }}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      dismissLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
    />
  )
}
