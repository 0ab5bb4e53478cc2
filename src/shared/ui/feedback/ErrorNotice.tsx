import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'

import { isRetryableError } from '@/shared/api'
import { getErrorMessage } from '@/shared/i18n'

import { TextButton } from '../controls/TextButton'
import { Notice } from './Notice'

interface ErrorNoticeProps {
  error: Error | null
  /** Offered after a 5xx or a timeout, but not after a refusal. */
  onRetry?(): void
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t } = useTranslation()

  if (error === null) {
    return null
  }
  return (
    <Notice
      tone="red"
      icon={CircleAlert}
      title={getErrorMessage(error)}
      action={
        onRetry && isRetryableError(error) && <TextButton label={t('common.retry')} color="red" onPress={onRetry} />
      }
    />
  )
}
