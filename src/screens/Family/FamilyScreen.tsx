import Info from 'lucide-react-native/icons/info'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { MAX_MEMBERS, MemberRow, useMembersQuery } from '@/entities/member'
import { DeleteMemberButton } from '@/features/edit-member'
import type { RootStackScreenProps } from '@/shared/navigation'
import { Button, IconLabel, ListCard, QueryScreen, Screen, StackHeader } from '@/shared/ui'

export function FamilyScreen({ navigation }: RootStackScreenProps<'Family'>) {
  const { t } = useTranslation()
  const membersQuery = useMembersQuery()

  return (
    <QueryScreen query={membersQuery} title={t('member.family')}>
      {members => (
        <Screen
          header={<StackHeader title={t('member.family')} />}
          footer={
            <Button
              icon={Plus}
              label={t('member.add')}
              isDisabled={members.length >= MAX_MEMBERS}
              requiresNetwork
              onPress={() => navigation.navigate('MemberForm')}
            />
          }
          onRefresh={membersQuery.refetch}
        >
          <ListCard>
            {members.map(member =>
              member.isSelf ? (
                <MemberRow key={member.id} member={member} onPress={() => navigation.navigate('ProfileEdit')} />
              ) : (
                <MemberRow
                  key={member.id}
                  member={member}
                  onPress={() => navigation.navigate('MemberForm', { memberId: member.id })}
                  action={<DeleteMemberButton member={member} />}
                />
              ),
            )}
          </ListCard>
          <IconLabel icon={Info} label={t('member.familyNote', { count: members.length, limit: MAX_MEMBERS })} />
        </Screen>
      )}
    </QueryScreen>
  )
}
