import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'

import type { PdfViewProps } from '@/shared/device'

const FIT_WIDTH_POLICY = 0

export function PdfView({ uri, backgroundColor, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      onError={onError}
      style={[styles.view, { backgroundColor }]}
    />
  )
}

const styles = StyleSheet.create({
  view: { flex: 1 },
})
