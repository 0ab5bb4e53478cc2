import type { ComponentType, Ref } from 'react'

export interface Point {
  x: number
  y: number
}

/** One run of text, in the image's pixels. `start` and `end` are the ends of its baseline, in reading order. */
export interface TextFragment {
  text: string
  start: Point
  end: Point
  height: number
}

export interface CameraHandle {
  /** Resolves to the photo's local URI. */
  takePhoto(): Promise<string>
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>
  isTorchOn: boolean
  onError(): void
}

export interface ScanDevice {
  /** Prompts unless the user has already answered for good. */
  requestCameraPermission(): Promise<void>
  hasCameraPermission(): Promise<boolean>
  /** Fills its parent. It must be mounted only with permission. */
  CameraView: ComponentType<CameraViewProps>
  recognizeText(imageUri: string): Promise<TextFragment[]>
}
