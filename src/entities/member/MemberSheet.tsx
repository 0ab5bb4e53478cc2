import { useNow } from '@/shared/services'
import { SelectSheet, type SheetProps } from '@/shared/ui'

import { describeMember } from './member'
import { MemberAvatar } from './MemberAvatar'
import { useMembersQuery } from './queries'

interface MemberSheetProps extends SheetProps {
  value: string | undefined
  onChange(memberId: string): void
}

export function MemberSheet(props: MemberSheetProps) {
  const now = useNow()
  const { data: members = [] } = useMembersQuery()
  const options = members.map(member => ({
    value: member.id,
    label: member.name,
    description: describeMember(member, now),
    leading: <MemberAvatar member={member} />,
  }))

  return <SelectSheet {...props} options={options} />
}
