import type { ReactNode } from 'react'

import { useNow } from '@/shared/services'
import { ListRow } from '@/shared/ui'

import { describeMember, type Member } from './member'
import { MemberAvatar } from './MemberAvatar'

interface MemberRowProps {
  member: Member
  action?: ReactNode
  onPress?(): void
}

export function MemberRow({ member, ...rowProps }: MemberRowProps) {
  const now = useNow()

  return (
    <ListRow
      {...rowProps}
      title={member.name}
      subtitle={describeMember(member, now)}
      leading={<MemberAvatar member={member} />}
    />
  )
}
