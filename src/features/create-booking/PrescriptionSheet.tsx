import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import Lock from 'lucide-react-native/icons/lock'
import { useTranslation } from 'react-i18next'

import { type Disclosure, listKeys } from '@/shared/lib'
import { Column, type IconAppearance, IconLabel, IconTile, ListRow, Sheet } from '@/shared/ui'

import { MAX_FILE_MEGABYTES, type PrescriptionSource } from './usePrescriptionUpload'

const SOURCE_APPEARANCES: Record<PrescriptionSource, IconAppearance> = {
  camera: { icon: Camera, tone: 'green' },
  gallery: { icon: Images, tone: 'violet' },
  pdf: { icon: FileText, tone: 'blue' },
}

interface PrescriptionSheetProps {
  disclosure: Disclosure
  onSelect(source: PrescriptionSource): void
}

export function PrescriptionSheet({ disclosure, onSelect }: PrescriptionSheetProps) {
  const { t } = useTranslation()

  function selectSource(source: PrescriptionSource) {
    disclosure.close()
    onSelect(source)
  }

  return (
    <Sheet disclosure={disclosure} title={t('prescription.sheetTitle')}>
      <Column>
        {listKeys(SOURCE_APPEARANCES).map(source => (
          <ListRow
            key={source}
            leading={<IconTile {...SOURCE_APPEARANCES[source]} />}
            title={t(`prescription.sources.${source}.title`)}
            subtitle={t(`prescription.sources.${source}.hint`, { megabytes: MAX_FILE_MEGABYTES })}
            onPress={() => selectSource(source)}
          />
        ))}
      </Column>
      <IconLabel icon={Lock} label={t('prescription.privacy')} />
    </Sheet>
  )
}
