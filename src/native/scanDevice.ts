import { check, request, RESULTS } from 'react-native-permissions'

import type { ScanDevice } from '@/shared/device'

import { CAMERA_PERMISSION } from './cameraPermission'
import { CameraView } from './CameraView'
import { recognizeText } from './recognizeText'

export const scanDevice: ScanDevice = {
  async requestCameraPermission() {
    await request(CAMERA_PERMISSION)
  },
  hasCameraPermission: async () => (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  CameraView,
  recognizeText,
}
