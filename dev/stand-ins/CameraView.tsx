import { useImperativeHandle, useMemo } from 'react'
import { useStore } from 'zustand'

import type { CameraViewProps } from '@/shared/device'

import { cameraSubject, drawPrescription } from './samplePrescriptions'

export function CameraView({ ref, isTorchOn }: CameraViewProps) {
  const { sampleName } = useStore(cameraSubject)
  const imageUri = useMemo(() => drawPrescription(sampleName), [sampleName])
  useImperativeHandle(ref, () => ({ takePhoto: async () => imageUri }))

  return <img className="viewfinder" data-torch={isTorchOn} src={imageUri} alt="" />
}
