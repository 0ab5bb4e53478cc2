import { useTranslation } from 'react-i18next'

import { Button } from '../controls/Button'
import { ErrorNotice } from '../feedback/ErrorNotice'
import { Text } from '../primitives/Text'
import { Sheet, type SheetProps } from './Sheet'

export interface ConfirmSheetProps extends SheetProps {
  /** Says what will be lost. */
  message: string
  confirmLabel: string
  dismissLabel?: string
  /** The request that `onConfirm` starts. The sheet shows its progress and error, and is disabled offline. */
  mutation?: { isPending: boolean; error: Error | null }
  onConfirm(): void
}

export function ConfirmSheet({
  message,
  confirmLabel,
  dismissLabel,
  mutation,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation()

  return (
    <Sheet {...sheetProps}>
      <Text color="secondaryText">{message}</Text>
      {children}
      <ErrorNotice error={mutation?.error ?? null} onRetry={onConfirm} />
      <Button
        variant="danger"
        label={confirmLabel}
        isPending={mutation?.isPending}
        requiresNetwork={mutation !== undefined}
        onPress={onConfirm}
      />
      <Button variant="tonal" label={dismissLabel ?? t('common.notNow')} onPress={sheetProps.disclosure.close} />
    </Sheet>
  )
}
