import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker'
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker'
import { request, RESULTS } from 'react-native-permissions'

import type { PhotoSource, PickResult } from '@/shared/device'

import { CAMERA_PERMISSION } from './cameraPermission'
import { storePickedFile } from './documentStorage'

const PDF_FILE_NAME = 'document.pdf'

// 'compatible' converts HEIC to JPEG. The size keeps handwriting legible and the file far under 10 MB.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  quality: 0.8,
  maxWidth: 2500,
  maxHeight: 2500,
}

export async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  // The image picker does not prompt on Android, and fails if the manifest declares a permission that is not granted.
  if (source === 'camera' && (await request(CAMERA_PERMISSION)) !== RESULTS.GRANTED) {
    return { status: 'denied' }
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary
  const { didCancel, assets, errorCode, errorMessage } = await launchPicker(PHOTO_OPTIONS)
  if (didCancel) {
    return { status: 'cancelled' }
  }
  const uri = assets?.[0]?.uri
  if (uri === undefined) {
    throw new Error(`Picking a photo failed with errorCode=${errorCode}: ${errorMessage}`)
  }
  return { status: 'picked', file: await storePickedFile(uri, 'photo.jpg') }
}

export async function pickPdf(): Promise<PickResult> {
  try {
    const [{ uri }] = await pick({ type: types.pdf })
    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: PDF_FILE_NAME }], destination: 'cachesDirectory' })
    if (copy.status === 'error') {
      throw new Error(`Copying the picked PDF failed: ${copy.copyError}`)
    }
    return { status: 'picked', file: await storePickedFile(copy.localUri, PDF_FILE_NAME) }
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return { status: 'cancelled' }
    }
    throw error
  }
}
