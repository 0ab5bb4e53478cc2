import TextRecognition from '@react-native-ml-kit/text-recognition'

import { recognizeText } from './recognizeText'

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }))

it('translates the corners of a line to its baseline and height', async () => {
  const cornerPoints = [
    { x: 10, y: 20 },
    { x: 110, y: 20 },
    { x: 110, y: 50 },
    { x: 10, y: 50 },
  ]
  jest
    .mocked(TextRecognition.recognize)
    .mockResolvedValue({ blocks: [{ lines: [{ text: 'Tab Pan 40', cornerPoints }] }] })

  expect(await recognizeText('file:///photo.jpg')).toEqual([
    { text: 'Tab Pan 40', start: { x: 10, y: 50 }, end: { x: 110, y: 50 }, height: 30 },
  ])
})

it('leaves out a line that has no corners', async () => {
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ blocks: [{ lines: [{ text: 'Tab Pan 40' }] }] })

  expect(await recognizeText('file:///photo.jpg')).toEqual([])
})

it('rejects when recognition fails', async () => {
  jest.mocked(TextRecognition.recognize).mockRejectedValue(new Error('Text recognition failed'))

  await expect(recognizeText('file:///photo.jpg')).rejects.toThrow('Text recognition failed')
})
