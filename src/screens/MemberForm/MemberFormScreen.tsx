import { useTranslation } from 'react-i18next'

import { type Member, useMembersQuery } from '@/entities/member'
import { MemberForm } from '@/features/edit-member'
import type { RootStackScreenProps } from '@/shared/navigation'
import { QueryScreen, showToast } from '@/shared/ui'

export function MemberFormScreen({ route, navigation }: RootStackScreenProps<'MemberForm'>) {
  const { t } = useTranslation()
  const membersQuery = useMembersQuery()

  function handleSaved(member: Pick<Member, 'id'>) {
    if (route.params?.returnTo) {
      navigation.popTo(route.params.returnTo, { memberId: member.id }, { merge: true })
    } else {
      showToast(t('common.saved'))
      navigation.goBack()
    }
  }

  return (
    <QueryScreen query={membersQuery}>
      {members => <MemberForm member={members.find(({ id }) => id === route.params?.memberId)} onSaved={handleSaved} />}
    </QueryScreen>
  )
}
