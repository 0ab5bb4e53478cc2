import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  getCurrentSchedules,
  getMedicineTitle,
  type Medicine,
  RemovedMedicineScreen,
  useMedicinesQuery,
} from '@/entities/medicine'
import { useMembersQuery } from '@/entities/member'
import { MedicineEditor } from '@/features/edit-medicine'
import { PermissionSheet, useReminderOptions } from '@/features/sync-reminders'
import { useDisclosure } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { combineQueries, QueryScreen, showToast } from '@/shared/ui'

export function MedicineEditorScreen({ route, navigation }: RootStackScreenProps<'MedicineEditor'>) {
  const { memberId, medicineId, drafts = [] } = route.params
  const { t } = useTranslation()
  const editorQuery = combineQueries(useMembersQuery(), useMedicinesQuery(memberId))
  const { hasSeenPermissionSheet } = useReminderOptions()
  const permissionSheet = useDisclosure()
  const [savedDrafts, setSavedDrafts] = useState<Medicine[]>([])
  const draftIndex = savedDrafts.length

  function leaveEditor() {
    permissionSheet.close()
    if (medicineId === undefined) {
      navigation.popTo('Tabs', { screen: 'Medicines' })
    } else {
      navigation.goBack()
    }
  }

  function handleSaved(medicine: Medicine) {
    const savedMedicines = [...savedDrafts, medicine]
    showToast(t('medicine.saved', { name: getMedicineTitle(medicine) }))
    if (savedMedicines.length < drafts.length) {
      setSavedDrafts(savedMedicines)
    } else if (!hasSeenPermissionSheet && savedMedicines.flatMap(getCurrentSchedules).length > 0) {
      permissionSheet.open()
    } else {
      leaveEditor()
    }
  }

  return (
    <QueryScreen query={editorQuery}>
      {([members, medicines]) => {
        const member = members.find(({ id }) => id === memberId)
        const medicine = medicines.find(({ id }) => id === medicineId)
        if (member === undefined || medicine?.id !== medicineId) {
          return <RemovedMedicineScreen />
        }
        return (
          <>
            <MedicineEditor
              key={draftIndex}
              member={member}
              medicine={medicine}
              draft={drafts[draftIndex]}
              progressLabel={
                drafts.length > 1
                  ? t('common.countOfTotal', { count: draftIndex + 1, total: drafts.length })
                  : undefined
              }
              onSaved={handleSaved}
            />
            <PermissionSheet disclosure={{ isOpen: permissionSheet.isOpen, close: leaveEditor }} />
          </>
        )
      }}
    </QueryScreen>
  )
}
