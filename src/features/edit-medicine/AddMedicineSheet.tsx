import Pencil from 'lucide-react-native/icons/pencil'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useTranslation } from 'react-i18next'

import type { Member } from '@/entities/member'
import type { Disclosure } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { Column, IconTile, ListRow, Sheet } from '@/shared/ui'

export function AddMedicineSheet({ member, disclosure }: { member: Member; disclosure: Disclosure }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()

  function openScanner() {
    disclosure.close()
    navigate('ScanPrescription')
  }

  function openEditor() {
    disclosure.close()
    navigate('MedicineEditor', { memberId: member.id })
  }

  return (
    <Sheet
      disclosure={disclosure}
      title={member.isSelf ? t('medicine.add') : t('medicine.addFor', { name: member.shortName })}
    >
      <Column>
        <ListRow
          title={t('scan.title')}
          subtitle={t('medicine.scanHint')}
          leading={<IconTile icon={ScanLine} tone="violet" />}
          onPress={openScanner}
        />
        <ListRow
          title={t('medicine.enterManually')}
          subtitle={t('medicine.enterManuallyHint')}
          leading={<IconTile icon={Pencil} tone="teal" />}
          onPress={openEditor}
        />
      </Column>
    </Sheet>
  )
}
