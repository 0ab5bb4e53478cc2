import { createStore } from 'zustand'

const PAGE_WIDTH = 1000
const PAGE_HEIGHT = 1400
const COLUMN_XS = [70, 560, 780]

/** Each row is drawn as table cells. */
export const SAMPLE_PRESCRIPTIONS = {
  'Two medicines': {
    blurPx: 0,
    rows: [['1. Tab. Glycomet 500 mg  1-0-1  x 30 days'], ['     After food'], ['2. Tab. Telma 40  1-0-0  x 30 days']],
  },
  Table: {
    blurPx: 0,
    rows: [
      ['Medicine', 'Dosage', 'Duration'],
      ['1) Cap. Pan-D', '1-0-0', '2 weeks'],
      ['     Before breakfast'],
      ['2) Tab. Levocetrizine 5 mg', 'HS', '10 days'],
      ['3) Syp. Grilinctus', '5 ml TDS', '5 days'],
      ['4) Cap. Uprise D3 60K', 'Weekly', '8 weeks'],
      ['5) Tab. Crocin 650', 'SOS'],
    ],
  },
  Blurred: { blurPx: 9, rows: [['1. Tab. Glycomet 500 mg  1-0-1  x 30 days']] },
}

export type SampleName = keyof typeof SAMPLE_PRESCRIPTIONS

/** The page that the preview's camera points at. */
export const cameraSubject = createStore<{ sampleName: SampleName }>(() => ({ sampleName: 'Two medicines' }))

/** Returns a picture of a fictional prescription as a data URL. */
export function drawPrescription(sampleName: SampleName): string {
  const { blurPx, rows } = SAMPLE_PRESCRIPTIONS[sampleName]
  const canvas = Object.assign(document.createElement('canvas'), { width: PAGE_WIDTH, height: PAGE_HEIGHT })
  const context = canvas.getContext('2d')
  if (context === null) {
    throw new Error('The browser has no 2d canvas context')
  }
  context.fillStyle = '#fbf8f0'
  context.fillRect(0, 0, PAGE_WIDTH, PAGE_HEIGHT)
  context.filter = `blur(${blurPx}px)`
  context.fillStyle = '#1c2430'
  context.font = '56px Roboto-Bold'
  context.fillText('Gulmohar Family Clinic', 70, 130)
  context.fillRect(70, 232, PAGE_WIDTH - 140, 3)

  context.font = '36px Roboto-Regular'
  const pageRows = [
    ['Dr. Kavita Menon, MBBS, MD'],
    [],
    ['Patient: A. Kulkarni', 'BP 128/82'],
    ['Rx'],
    ...rows,
    [],
    ['Advice: walk 30 minutes daily'],
    ['Review after 1 month'],
  ]
  pageRows.forEach((cells, rowIndex) =>
    cells.forEach((cell, columnIndex) => context.fillText(cell, COLUMN_XS[columnIndex] ?? 0, 196 + rowIndex * 72)),
  )
  return canvas.toDataURL('image/jpeg')
}
