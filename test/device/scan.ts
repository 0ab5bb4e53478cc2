import { useImperativeHandle } from 'react'

import type { CameraViewProps, ScanDevice } from '@/shared/device'

function CameraView({ ref }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///photo.jpg' }))
  return null
}

export function buildTextRecognizer(lines: string[]): ScanDevice['recognizeText'] {
  return async () =>
    lines.map((text, index) => ({ text, start: { x: 0, y: index * 40 }, end: { x: 400, y: index * 40 }, height: 20 }))
}

export function createScanTestDevice(): ScanDevice {
  return {
    requestCameraPermission: async () => {},
    hasCameraPermission: async () => true,
    CameraView,
    recognizeText: buildTextRecognizer([]),
  }
}
