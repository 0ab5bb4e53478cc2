import { useTranslation } from 'react-i18next'

import { FileFallback, useFileMetadataQuery } from '@/entities/file'
import type { RootStackScreenProps } from '@/shared/navigation'
import { ScreenFrame, StackHeader } from '@/shared/ui'

import { PrescriptionViewer } from './PrescriptionViewer'

export function PrescriptionScreen({ route }: RootStackScreenProps<'Prescription'>) {
  const { t } = useTranslation()
  const { fileId } = route.params
  const metadataQuery = useFileMetadataQuery(fileId)

  return (
    <ScreenFrame header={<StackHeader title={t('prescription.title')} />}>
      {metadataQuery.data === undefined ? (
        <FileFallback query={metadataQuery} />
      ) : (
        <PrescriptionViewer fileId={fileId} mime={metadataQuery.data.mime} />
      )}
    </ScreenFrame>
  )
}
