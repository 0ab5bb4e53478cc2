import { ApiError } from '@/shared/api'

import { i18n } from './i18n'

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.refusal !== null) {
    const { errorCode, message, params } = error.refusal
    return i18n.exists(errorCode, { ns: 'refusals' }) ? i18n.t(errorCode, { ns: 'refusals', replace: params }) : message
  }
  if (error instanceof ApiError && error.status === null) {
    return i18n.t('common.networkError')
  }
  return i18n.t('common.unexpectedError')
}
