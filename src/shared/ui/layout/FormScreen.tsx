import { type ReactNode, useEffect, useEffectEvent } from 'react'

import { Button } from '../controls/Button'
import { ErrorNotice } from '../feedback/ErrorNotice'
import { Column } from '../primitives/Flex'
import { DiscardGuard } from './DiscardGuard'
import { Screen } from './Screen'

interface FormScreenProps<Result> {
  header: ReactNode
  submitLabel: string
  isDirty: boolean
  mutation: { data: Result | undefined; isPending: boolean; error: Error | null }
  onSubmit(): void
  /** Called once the discard guard is off, so it can navigate away. */
  onSaved?(result: Result): void
  children: ReactNode
}

/** A screen that submits one request, shows its error with Retry, and guards unsaved changes. */
export function FormScreen<Result>({
  header,
  submitLabel,
  isDirty,
  mutation,
  onSubmit,
  onSaved,
  children,
}: FormScreenProps<Result>) {
  const result = mutation.data
  const handleSaved = useEffectEvent((savedResult: Result) => onSaved?.(savedResult))
  useEffect(() => {
    if (result !== undefined) {
      handleSaved(result)
    }
  }, [result])

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorNotice error={mutation.error} onRetry={onSubmit} />
          <Button label={submitLabel} requiresNetwork isPending={mutation.isPending} onPress={onSubmit} />
        </>
      }
    >
      <Column gap="lg">{children}</Column>
      <DiscardGuard hasUnsavedChanges={isDirty && result === undefined} />
    </Screen>
  )
}
