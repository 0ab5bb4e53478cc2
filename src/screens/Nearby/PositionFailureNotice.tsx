import LocateOff from 'lucide-react-native/icons/locate-off'
import { useTranslation } from 'react-i18next'

import { useServices } from '@/shared/services'
import { Notice, TextButton } from '@/shared/ui'

import type { SearchCenter } from './useSearchCenter'

export function PositionFailureNotice({ failure }: { failure: SearchCenter['positionFailure'] }) {
  const { t } = useTranslation()
  const { device } = useServices()

  if (failure === undefined) {
    return null
  }
  const isDenied = failure.status === 'denied'
  return (
    <Notice
      tone="amber"
      icon={LocateOff}
      title={isDenied ? t('nearby.locationDeniedTitle') : t('nearby.locationOffTitle')}
      message={isDenied ? t('nearby.locationDeniedMessage') : t('nearby.locationOffMessage')}
      action={
        <TextButton
          color="amber"
          label={isDenied ? t('settings.title') : t('common.retry')}
          onPress={isDenied ? device.openAppSettings : failure.retry}
        />
      }
    />
  )
}
