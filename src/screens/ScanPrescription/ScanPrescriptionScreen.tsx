import { useSelectedMemberQuery } from '@/entities/member'
import { PrescriptionScanner } from '@/features/scan-prescription'
import { QueryScreen } from '@/shared/ui'

export function ScanPrescriptionScreen() {
  return (
    <QueryScreen query={useSelectedMemberQuery()}>{member => <PrescriptionScanner memberId={member.id} />}</QueryScreen>
  )
}
