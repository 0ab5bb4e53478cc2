import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'

import { EmptyState, ScreenFrame, TabHeader } from '@/shared/ui'

export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()

  return (
    <ScreenFrame header={<TabHeader title={t('common.appName')} />}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.renderErrorTitle')}
        message={t('common.renderErrorMessage')}
        action={{ label: t('common.restart'), onPress: resetErrorBoundary }}
      />
    </ScreenFrame>
  )
}
