import { useMutation, useQuery } from '@tanstack/react-query'
import CameraOff from 'lucide-react-native/icons/camera-off'
import Images from 'lucide-react-native/icons/images'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useServices } from '@/shared/services'
import { Button, EmptyState, Screen, showErrorToast, Skeleton, StackHeader } from '@/shared/ui'

import { CameraStep } from './CameraStep'

/** Prompts once. It checks again whenever the app returns to the foreground, as it does from the phone's settings. */
function useCameraPermissionQuery() {
  const { device } = useServices()
  const hasRequestedPermission = useRef(false)
  return useQuery({
    queryKey: ['cameraPermission'],
    queryFn: async () => {
      if (!hasRequestedPermission.current) {
        hasRequestedPermission.current = true
        await device.requestCameraPermission()
      }
      return device.hasCameraPermission()
    },
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
    meta: { persistence: 'none' },
  })
}

export function PhotoStep({ onPhoto, onEnterManually }: { onPhoto(photoUri: string): void; onEnterManually(): void }) {
  const { t } = useTranslation()
  const { device } = useServices()
  const permissionQuery = useCameraPermissionQuery()
  const [hasCameraFailed, setHasCameraFailed] = useState(false)
  const pickFromGallery = useMutation({
    mutationFn: () => device.pickPhoto('gallery'),
    onSuccess: result => result.status === 'picked' && onPhoto(result.file.uri),
    onError: showErrorToast,
  })
  const header = <StackHeader title={t('scan.title')} />

  if (permissionQuery.isPending) {
    return (
      <Screen header={header}>
        <Skeleton height={420} />
      </Screen>
    )
  }
  if (permissionQuery.data && !hasCameraFailed) {
    return (
      <CameraStep
        onPhoto={onPhoto}
        onPickFromGallery={pickFromGallery.mutate}
        onCameraError={() => setHasCameraFailed(true)}
      />
    )
  }
  const footer = (
    <>
      <Button icon={Images} label={t('scan.gallery')} onPress={pickFromGallery.mutate} />
      <Button variant="tonal" label={t('medicine.enterManually')} onPress={onEnterManually} />
    </>
  )
  return (
    <Screen header={header} footer={footer}>
      {hasCameraFailed ? (
        <EmptyState
          icon={CameraOff}
          title={t('scan.cameraFailedTitle')}
          message={t('scan.cameraFailedMessage')}
          action={{ label: t('common.retry'), onPress: () => setHasCameraFailed(false) }}
        />
      ) : (
        <EmptyState
          icon={CameraOff}
          title={t('scan.deniedTitle')}
          message={t('scan.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: device.openAppSettings }}
        />
      )}
    </Screen>
  )
}
