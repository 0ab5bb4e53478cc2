import CameraOff from 'lucide-react-native/icons/camera-off'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'

import { useServices } from '@/shared/services'
import { ErrorNotice, Notice } from '@/shared/ui'

import { MAX_FILE_MEGABYTES, type PrescriptionUpload } from './usePrescriptionUpload'

export function UploadFailureNotice({ upload }: { upload: PrescriptionUpload }) {
  const { t } = useTranslation()
  const { device } = useServices()

  if (upload.isCameraDenied) {
    return (
      <Notice
        tone="amber"
        icon={CameraOff}
        title={t('prescription.cameraDeniedTitle')}
        message={t('prescription.cameraDeniedMessage')}
        onPress={device.openAppSettings}
      />
    )
  }
  if (upload.isFileTooLarge) {
    return (
      <Notice tone="red" icon={CircleAlert} title={t('prescription.tooLarge', { megabytes: MAX_FILE_MEGABYTES })} />
    )
  }
  return <ErrorNotice error={upload.error} onRetry={upload.retryUpload} />
}
