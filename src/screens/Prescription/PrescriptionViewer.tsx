import FileX from 'lucide-react-native/icons/file-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FileFallback, useLocalFileQuery } from '@/entities/file'
import { useServices } from '@/shared/services'
import { SCREEN_MARGIN, useTheme } from '@/shared/theme'
import { EmptyState } from '@/shared/ui'

export function PrescriptionViewer({ fileId, mime }: { fileId: string; mime: string }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { PdfView } = useServices().device
  const [, extension] = mime.split('/')
  const fileQuery = useLocalFileQuery({ fileId, fileName: `prescription.${extension}` })
  const [hasRenderFailed, setHasRenderFailed] = useState(false)
  const handleError = () => setHasRenderFailed(true)

  if (fileQuery.data === undefined) {
    return <FileFallback query={fileQuery} />
  }
  if (hasRenderFailed) {
    return (
      <EmptyState
        icon={FileX}
        title={t('prescription.renderFailedTitle')}
        message={t('prescription.renderFailedMessage')}
      />
    )
  }
  if (extension === 'pdf') {
    return <PdfView uri={fileQuery.data.uri} backgroundColor={colors.background} onError={handleError} />
  }
  return (
    <Image
      accessible
      aria-label={t('prescription.photo')}
      source={{ uri: fileQuery.data.uri }}
      resizeMode="contain"
      onError={handleError}
      style={[styles.photo, { marginBottom: insets.bottom + SCREEN_MARGIN }]}
    />
  )
}

const styles = StyleSheet.create({
  photo: { flex: 1, marginHorizontal: SCREEN_MARGIN },
})
