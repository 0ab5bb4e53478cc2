import { focusManager } from '@tanstack/react-query'
import { useImperativeHandle, useState, useSyncExternalStore } from 'react'
import { StyleSheet } from 'react-native'
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera'

import type { CameraViewProps } from '@/shared/device'

import { storePickedFile } from './documentStorage'

export function CameraView({ ref, isTorchOn, onError }: CameraViewProps) {
  const hasTorch = useCameraDevice('back')?.hasTorch
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' })
  const isAppInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
  const [isRunning, setIsRunning] = useState(false)

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {})
      return (await storePickedFile(filePath, 'prescription.jpg')).uri
    },
  }))

  const torchMode = isTorchOn ? 'on' : 'off'
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      // Given a position, the library reports a missing camera to onError.
      device="back"
      outputs={[photoOutput]}
      isActive={isAppInForeground}
      // Setting the torch fails on a camera that has none or is not running.
      torchMode={hasTorch && isRunning ? torchMode : undefined}
      // A phone held flat over a page has no reliable device orientation.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  )
}
