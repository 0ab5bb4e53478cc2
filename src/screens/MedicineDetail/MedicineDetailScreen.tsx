import Pause from 'lucide-react-native/icons/pause'
import Pencil from 'lucide-react-native/icons/pencil'
import Play from 'lucide-react-native/icons/play'
import { useTranslation } from 'react-i18next'

import {
  describeDosage,
  getMedicineAppearance,
  getMedicineStatus,
  getMedicineTitle,
  type Medicine,
  RemovedMedicineScreen,
  useMedicinesQuery,
} from '@/entities/medicine'
import { getFirstName, useMembersQuery } from '@/entities/member'
import { useDeleteMedicineMutation, useTogglePauseMutation } from '@/features/edit-medicine'
import { type RootStackScreenProps, useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import {
  Button,
  Column,
  DeleteButton,
  Disclaimer,
  ErrorNotice,
  IconTile,
  QueryScreen,
  Row,
  Screen,
  showToast,
  StackHeader,
  Text,
} from '@/shared/ui'

import { ScheduleSection } from './ScheduleSection'
import { StockSection } from './StockSection'

function Actions({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const { navigate } = useRootNavigation()
  const isFinished = getMedicineStatus(medicine, useNow()) === 'finished'
  const togglePause = useTogglePauseMutation(medicine)

  return (
    <>
      <ErrorNotice error={togglePause.error} onRetry={togglePause.mutate} />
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

function MedicineDetail({ medicine }: { medicine: Medicine }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const member = useMembersQuery().data?.find(({ id }) => id === medicine.memberId)
  const title = getMedicineTitle(medicine)
  const deleteMedicine = useDeleteMedicineMutation(medicine.id, () => {
    showToast(t('medicine.deleted'))
    navigation.goBack()
  })

  return (
    <Screen
      header={
        <StackHeader title={member ? t('medicine.forMember', { name: getFirstName(member.name) }) : ''}>
          <DeleteButton name={title} message={t('medicine.deleteMessage')} mutation={deleteMedicine} />
        </StackHeader>
      }
      footer={<Actions medicine={medicine} />}
    >
      <Row gap="lg">
        <IconTile {...getMedicineAppearance(medicine)} size="large" />
        <Column flex={1}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="secondaryText">{describeDosage(medicine)}</Text>
        </Column>
      </Row>
      <ScheduleSection medicine={medicine} />
      <StockSection medicine={medicine} />
      <Disclaimer />
    </Screen>
  )
}

export function MedicineDetailScreen({ route }: RootStackScreenProps<'MedicineDetail'>) {
  return (
    <QueryScreen query={useMedicinesQuery()}>
      {medicines => {
        const medicine = medicines.find(({ id }) => id === route.params.medicineId)
        return medicine ? <MedicineDetail medicine={medicine} /> : <RemovedMedicineScreen />
      }}
    </QueryScreen>
  )
}
