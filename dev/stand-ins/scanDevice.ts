import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url'
import { createWorker, OEM, type Worker } from 'tesseract.js'
import workerPath from 'tesseract.js/dist/worker.min.js?url'
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url'

import type { ScanDevice, TextFragment } from '@/shared/device'

import { phoneSettings } from '../preview/phoneSettings'
import { CameraView } from './CameraView'

let ocrWorker: Promise<Worker> | undefined

async function recognizeText(imageUri: string): Promise<TextFragment[]> {
  // tesseract.js appends a file name to langPath; "#" turns that into a fragment of the asset's URL.
  ocrWorker ??= createWorker('eng', OEM.LSTM_ONLY, { workerPath, corePath, langPath: `${languageDataUrl}#` })
  // `debug` captures the progress notes that Tesseract would otherwise log as errors.
  const { data } = await (await ocrWorker).recognize(imageUri, { rotateAuto: true }, { blocks: true, debug: true })
  return (data.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .map(({ text, baseline, rowAttributes }) => ({
      text: text.trim(),
      start: { x: baseline.x0, y: baseline.y0 },
      end: { x: baseline.x1, y: baseline.y1 },
      height: rowAttributes.rowHeight,
    }))
}

export const scanDevice: ScanDevice = {
  requestCameraPermission: async () => {},
  hasCameraPermission: async () => !phoneSettings.getState().deniedPermissions.includes('camera'),
  CameraView,
  recognizeText,
}
