import FileX from 'lucide-react-native/icons/file-x'
import Share2 from 'lucide-react-native/icons/share-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { FileFallback, useLocalFileQuery } from '@/entities/file'
import { useServices } from '@/shared/services'
import { SCREEN_MARGIN, useTheme } from '@/shared/theme'
import { Button, Column, EmptyState, showErrorToast } from '@/shared/ui'

export function ReportViewer({ fileId, bookingCode }: { fileId: string; bookingCode: string }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { PdfView, sharePdf } = useServices().device
  const fileQuery = useLocalFileQuery({ fileId, fileName: `Kushal-report-${bookingCode}.pdf` })
  const [hasRenderFailed, setHasRenderFailed] = useState(false)
  const file = fileQuery.data

  if (file === undefined) {
    return <FileFallback query={fileQuery} />
  }
  return (
    <>
      {hasRenderFailed ? (
        <EmptyState icon={FileX} title={t('report.renderFailedTitle')} message={t('report.renderFailedMessage')} />
      ) : (
        <PdfView uri={file.uri} backgroundColor={colors.background} onError={() => setHasRenderFailed(true)} />
      )}
      <Column style={[styles.footer, { marginBottom: insets.bottom }]}>
        <Button icon={Share2} label={t('report.share')} onPress={() => sharePdf(file).catch(showErrorToast)} />
      </Column>
    </>
  )
}

const styles = StyleSheet.create({
  footer: { padding: SCREEN_MARGIN },
})
