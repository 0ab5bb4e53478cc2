import { useDisclosure } from '@/shared/lib'

import { Button } from '../controls/Button'
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet'

interface DestructiveButtonProps extends Pick<
  ConfirmSheetProps,
  'title' | 'message' | 'confirmLabel' | 'dismissLabel'
> {
  label: string
  mutation: { mutate(): void; isPending: boolean; error: Error | null }
}

/** A button that confirms in a sheet. The sheet closes when the changed record unmounts this button. */
export function DestructiveButton({ label, ...sheetProps }: DestructiveButtonProps) {
  const sheet = useDisclosure()

  return (
    <>
      <Button variant="dangerOutline" label={label} requiresNetwork onPress={sheet.open} />
      <ConfirmSheet {...sheetProps} disclosure={sheet} onConfirm={sheetProps.mutation.mutate} />
    </>
  )
}
