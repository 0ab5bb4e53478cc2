import { useMutation } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Share2 from 'lucide-react-native/icons/share-2'
import { useTranslation } from 'react-i18next'

import { useServices } from '@/shared/services'
import { Button, Notice } from '@/shared/ui'

import { buildSummaryHtml, type ExportContents } from './buildSummaryHtml'

/** The button is disabled while `contents` is undefined. */
export function SharePdfButton({ contents }: { contents: ExportContents | undefined }) {
  const { t } = useTranslation()
  const { device } = useServices()
  const sharePdf = useMutation({
    mutationFn: async (loadedContents: ExportContents) => {
      const fileName = `kushal-health-summary-${loadedContents.summary.endDate}.pdf`
      const uri = await device.pdfWriter.writePdf({ html: buildSummaryHtml(loadedContents), fileName })
      await device.sharePdf({ uri, fileName })
    },
  })

  return (
    <>
      {sharePdf.isError && <Notice tone="red" icon={CircleAlert} title={t('healthExport.failed')} />}
      <Button
        icon={Share2}
        label={t('healthExport.share')}
        isDisabled={contents === undefined}
        isPending={sharePdf.isPending}
        onPress={() => contents && sharePdf.mutate(contents)}
      />
    </>
  )
}
