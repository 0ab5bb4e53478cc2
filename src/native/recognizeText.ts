import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition'

import type { TextFragment } from '@/shared/device'

function buildFragments({ text, cornerPoints }: TextLine): TextFragment[] {
  if (cornerPoints === undefined) {
    return []
  }
  // Unlike `frame`, the corners follow the text's rotation.
  const [topLeft, , bottomRight, bottomLeft] = cornerPoints
  return [
    {
      text,
      start: bottomLeft,
      end: bottomRight,
      height: Math.hypot(topLeft.x - bottomLeft.x, topLeft.y - bottomLeft.y),
    },
  ]
}

export async function recognizeText(imageUri: string): Promise<TextFragment[]> {
  const { blocks } = await TextRecognition.recognize(imageUri)
  return blocks.flatMap(block => block.lines).flatMap(buildFragments)
}
