import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { MAX_MEMBERS, type Member, MemberRow, MemberSheet, useMembersQuery } from '@/entities/member'
import { useDisclosure } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { Button, TextButton } from '@/shared/ui'

export function PatientRow({ member, onChange }: { member: Member; onChange(memberId: string): void }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { data: members = [] } = useMembersQuery()
  const sheet = useDisclosure()

  function openMemberForm() {
    sheet.close()
    navigation.navigate('MemberForm', { returnTo: 'Booking' })
  }

  return (
    <>
      <MemberRow
        member={member}
        action={
          <TextButton label={t('common.change')} accessibilityLabel={t('booking.changePatient')} onPress={sheet.open} />
        }
      />
      <MemberSheet disclosure={sheet} title={t('booking.patientTitle')} value={member.id} onChange={onChange}>
        {members.length < MAX_MEMBERS && (
          <Button variant="tonal" icon={Plus} label={t('member.add')} requiresNetwork onPress={openMemberForm} />
        )}
      </MemberSheet>
    </>
  )
}
