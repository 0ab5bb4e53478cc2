import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { getMedicineStatus, isTakenWhenNeeded, type Medicine } from '@/entities/medicine'
import { useTogglePauseMutation } from '@/features/edit-medicine'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Button, Column, ErrorNotice, Row } from '@/shared/ui'

export function MedicineActions({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const isFinished = getMedicineStatus(medicine, useNow()) === 'finished'
  const canLogDose = medicine.active && isTakenWhenNeeded(medicine)
  const togglePause = useTogglePauseMutation(medicine)

  return (
    <>
      <ErrorNotice error={togglePause.error} onRetry={togglePause.mutate} />
      {canLogDose && (
        <Button
          icon={Plus}
          label={t('dose.logTitle')}
          onPress={() => navigate('LogDose', { medicineId: medicine.id })}
        />
      )}
      <Row gap="md">
        {!isFinished && (
          <Column flex={1}>
            <Button
              variant="tonal"
              icon={medicine.active ? Pause : Play}
              label={medicine.active ? t('medicine.pause') : t('medicine.resume')}
              requiresNetwork
              isPending={togglePause.isPending}
              onPress={togglePause.mutate}
            />
          </Column>
        )}
        <Column flex={1}>
          <Button
            variant={canLogDose ? 'tonal' : 'primary'}
            icon={Pencil}
            label={t('common.edit')}
            requiresNetwork
            onPress={() => navigate('MedicineEditor', { memberId: medicine.memberId, medicineId: medicine.id })}
          />
        </Column>
      </Row>
    </>
  )
}
