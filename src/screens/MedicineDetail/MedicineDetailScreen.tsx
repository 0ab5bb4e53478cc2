import { useTranslation } from 'react-i18next'

import {
  describeDosage,
  getMedicineAppearance,
  getMedicineTitle,
  isTakenWhenNeeded,
  type Medicine,
  MedicineQueryScreen,
} from '@/entities/medicine'
import { useMembersQuery } from '@/entities/member'
import { useDeleteMedicineMutation } from '@/features/edit-medicine'
import { type RootStackScreenProps, useRootNavigation } from '@/shared/navigation'
import { Column, DeleteButton, Disclaimer, IconTile, Row, Screen, showToast, StackHeader, Text } from '@/shared/ui'

import { MedicineActions } from './MedicineActions'
import { RecentDosesSection } from './RecentDosesSection'
import { ScheduleSection } from './ScheduleSection'
import { StatusNotice } from './StatusNotice'
import { StockSection } from './StockSection'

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
        <StackHeader title={member ? t('medicine.forMember', { name: member.shortName }) : ''}>
          <DeleteButton name={title} message={t('medicine.deleteMessage')} mutation={deleteMedicine} />
        </StackHeader>
      }
      footer={<MedicineActions medicine={medicine} />}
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
      <StatusNotice medicine={medicine} />
      <ScheduleSection medicine={medicine} />
      <StockSection medicine={medicine} />
      {isTakenWhenNeeded(medicine) && <RecentDosesSection medicine={medicine} />}
      <Disclaimer />
    </Screen>
  )
}

export function MedicineDetailScreen({ route }: RootStackScreenProps<'MedicineDetail'>) {
  return (
    <MedicineQueryScreen medicineId={route.params.medicineId}>
      {medicine => <MedicineDetail medicine={medicine} />}
    </MedicineQueryScreen>
  )
}
