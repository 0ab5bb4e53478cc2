import Pill from 'lucide-react-native/icons/pill'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useMedicinesQuery } from '@/entities/medicine'
import { MemberMenu, useSelectedMemberQuery } from '@/entities/member'
import { AddMedicineSheet } from '@/features/edit-medicine'
import { useDisclosure } from '@/shared/lib'
import { createStylesHook, radius, SCREEN_MARGIN } from '@/shared/theme'
import { Button, combineQueries, EmptyState, QueryBoundary, ScreenFrame, TabHeader } from '@/shared/ui'

import { MedicineList } from './MedicineList'

export function MedicinesScreen() {
  const { t } = useTranslation()
  const styles = useStyles()
  const memberQuery = useSelectedMemberQuery()
  const screenQuery = combineQueries(memberQuery, useMedicinesQuery(memberQuery.data?.id))
  const [member, medicines = []] = screenQuery.data ?? []
  const addSheet = useDisclosure()
  const addAction = { icon: Plus, label: t('medicine.add'), requiresNetwork: true, onPress: addSheet.open }

  return (
    <ScreenFrame
      header={
        <TabHeader title={t('home.tabs.Medicines')}>
          <MemberMenu />
        </TabHeader>
      }
    >
      <MedicineList
        key={member?.id}
        medicines={medicines}
        emptyState={
          <QueryBoundary query={screenQuery}>
            {() => (
              <EmptyState
                icon={Pill}
                title={t('medicine.emptyTitle')}
                message={t('medicine.emptyMessage')}
                action={addAction}
              />
            )}
          </QueryBoundary>
        }
      />
      {medicines.length > 0 && (
        <View style={styles.floatingButton}>
          <Button {...addAction} label={t('common.add')} accessibilityLabel={addAction.label} />
        </View>
      )}
      {member && <AddMedicineSheet member={member} disclosure={addSheet} />}
    </ScreenFrame>
  )
}

const useStyles = createStylesHook(({ shadows }) => ({
  floatingButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
}))
