import Plus from 'lucide-react-native/icons/plus'
import { nanoid } from 'nanoid/non-secure'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getMedicineStatus, type MedicineDraft, useMedicinesQuery } from '@/entities/medicine'
import { MemberMenu } from '@/entities/member'
import { useDisclosure } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { useNow } from '@/shared/services'
import { Button, ConfirmSheet, DiscardGuard, Row, Screen, StackHeader } from '@/shared/ui'

import { buildDraft } from '../model/buildDraft'
import { isSameMedicineName } from '../model/names'
import type { ParsedMedicine } from '../model/parsePrescription'
import { PhotoCard } from './PhotoCard'
import { type ReviewRow, ReviewRowCard } from './ReviewRowCard'

function buildRow(parsed?: ParsedMedicine): ReviewRow {
  return { key: nanoid(), name: parsed?.name ?? '', strength: parsed?.strength ?? '', isConfirmed: false, parsed }
}

function buildRowDraft({ name, strength, parsed }: ReviewRow): MedicineDraft {
  return { ...(parsed && buildDraft(parsed)), name, strength }
}

interface ReviewStepProps {
  memberId: string
  photoUri: string
  parsedMedicines: ParsedMedicine[]
  onRetake(): void
}

export function ReviewStep({ memberId, photoUri, parsedMedicines, onRetake }: ReviewStepProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const now = useNow()
  const [initialRows] = useState(() => parsedMedicines.map(buildRow))
  const [rows, setRows] = useState(initialRows)
  const [drafts, setDrafts] = useState<MedicineDraft[]>()
  const { data: medicines = [] } = useMedicinesQuery(memberId)
  const currentMedicines = medicines.filter(medicine => getMedicineStatus(medicine, now) !== 'finished')
  const confirmedRows = rows.filter(row => row.isConfirmed)
  const isEdited = rows !== initialRows
  const retakeSheet = useDisclosure()

  // Navigates from an effect, because the discard guard turns off only with the next render.
  useEffect(() => {
    if (drafts !== undefined) {
      navigation.replace('MedicineEditor', { memberId, drafts })
    }
  }, [drafts, memberId, navigation])

  const footer = (
    <Button
      label={
        confirmedRows.length === 0 ? t('scan.confirmFirst') : t('scan.setSchedules', { count: confirmedRows.length })
      }
      isDisabled={confirmedRows.length === 0}
      onPress={() => setDrafts(confirmedRows.map(buildRowDraft))}
    />
  )
  return (
    <Screen
      header={
        <StackHeader title={t('scan.reviewTitle')}>
          <MemberMenu />
        </StackHeader>
      }
      footer={footer}
    >
      <PhotoCard
        photoUri={photoUri}
        title={t('scan.found', { count: parsedMedicines.length })}
        onRetake={isEdited ? retakeSheet.open : onRetake}
      />
      {rows.map(row => (
        <ReviewRowCard
          key={row.key}
          row={row}
          existingMedicine={currentMedicines.find(medicine => isSameMedicineName(medicine.name, row.name))}
          onChange={changes => setRows(rows.map(other => (other === row ? { ...row, ...changes } : other)))}
          onRemove={() => setRows(rows.filter(other => other !== row))}
        />
      ))}
      <Row justify="center">
        <Button
          size="small"
          variant="tonal"
          icon={Plus}
          label={t('scan.addMissed')}
          onPress={() => setRows([...rows, buildRow()])}
        />
      </Row>
      <ConfirmSheet
        disclosure={retakeSheet}
        title={t('scan.retakeTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('scan.confirmRetake')}
        dismissLabel={t('common.keepEditing')}
        onConfirm={onRetake}
      />
      <DiscardGuard hasUnsavedChanges={isEdited && drafts === undefined} />
    </Screen>
  )
}
