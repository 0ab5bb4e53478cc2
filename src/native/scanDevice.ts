import { Platform } from 'react-native'
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions'

import type { ScanDevice } from '@/shared/device'

import { CameraView } from './CameraView'
import { recognizeText } from './recognizeText'

const CAMERA_PERMISSION = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA

export const scanDevice: ScanDevice = {
  async requestCameraPermission() {
    await request(CAMERA_PERMISSION)
  },
  hasCameraPermission: async () => (await check(CAMERA_PERMISSION)) === RESULTS.GRANTED,
  CameraView,
  recognizeText,
}
