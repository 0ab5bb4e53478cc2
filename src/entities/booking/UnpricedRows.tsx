import FileText from 'lucide-react-native/icons/file-text'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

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

export function PrescriptionRow({ subtitle, action }: { subtitle: string; action?: ReactNode }) {
  const { t } = useTranslation()

  return (
    <ListRow
      leading={<IconTile icon={FileText} tone="blue" />}
      title={t('prescription.title')}
      subtitle={subtitle}
      action={action}
    />
  )
}
