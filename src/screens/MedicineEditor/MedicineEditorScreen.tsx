import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  getMedicineTitle,
  isTakenWhenNeeded,
  type Medicine,
  RemovedMedicineScreen,
  useMedicinesQuery,
} from '@/entities/medicine'
import { useMembersQuery } from '@/entities/member'
import { MedicineEditor } from '@/features/edit-medicine'
import { PermissionSheet, useReminderOptions } from '@/features/sync-reminders'
import { useDisclosure } from '@/shared/lib'
import type { RootStackScreenProps } from '@/shared/navigation'
import { Badge, combineQueries, QueryScreen, Row, showToast, TextButton } from '@/shared/ui'

export function MedicineEditorScreen({ route, navigation }: RootStackScreenProps<'MedicineEditor'>) {
  const { memberId, medicineId, drafts = [] } = route.params
  const { t } = useTranslation()
  const editorQuery = combineQueries(useMembersQuery(), useMedicinesQuery(memberId))
  const { hasSeenPermissionSheet } = useReminderOptions()
  const permissionSheet = useDisclosure()
  const [draftIndex, setDraftIndex] = useState(0)
  const hasSavedSchedule = useRef(false)
  const hasNextDraft = draftIndex + 1 < drafts.length
  const showNextDraft = () => setDraftIndex(draftIndex + 1)

  function leaveEditor() {
    permissionSheet.close()
    if (medicineId === undefined) {
      navigation.popTo('Tabs', { screen: 'Medicines' })
    } else {
      navigation.goBack()
    }
  }

  function handleSaved(medicine: Medicine) {
    hasSavedSchedule.current ||= !isTakenWhenNeeded(medicine)
    showToast(t('medicine.saved', { name: getMedicineTitle(medicine) }))
    if (hasNextDraft) {
      showNextDraft()
    } else if (hasSavedSchedule.current && !hasSeenPermissionSheet) {
      permissionSheet.open()
    } else {
      leaveEditor()
    }
  }

  const draftControls = drafts.length > 1 && (
    <Row gap="lg">
      {hasNextDraft && <TextButton label={t('medicine.skipDraft')} onPress={showNextDraft} />}
      <Badge tone="green" label={t('common.countOfTotal', { count: draftIndex + 1, total: drafts.length })} />
    </Row>
  )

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
              headerControls={draftControls}
              onSaved={handleSaved}
            />
            <PermissionSheet disclosure={{ isOpen: permissionSheet.isOpen, close: leaveEditor }} />
          </>
        )
      }}
    </QueryScreen>
  )
}
