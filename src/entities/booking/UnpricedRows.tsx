import FileText from 'lucide-react-native/icons/file-text'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useRootNavigation } from '@/shared/navigation'
import { IconTile, ListRow } from '@/shared/ui'

export function CustomTestRow({ name, action }: { name: string; action?: ReactNode }) {
  const { t } = useTranslation()

  return (
    <ListRow
      leading={<IconTile icon={PencilLine} tone="violet" />}
      title={name}
      subtitle={t('prescription.toBePriced')}
      action={action}
    />
  )
}

interface PrescriptionRowProps {
  /** Null while the file is uploading. */
  fileId: string | null
  subtitle: string
  action?: ReactNode
}

export function PrescriptionRow({ fileId, subtitle, action }: PrescriptionRowProps) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()

  return (
    <ListRow
      leading={<IconTile icon={FileText} tone="blue" />}
      title={t('prescription.title')}
      subtitle={subtitle}
      onPress={fileId === null ? undefined : () => navigate('Prescription', { fileId })}
      action={action}
    />
  )
}
