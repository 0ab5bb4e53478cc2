import type { Tone } from '@/shared/theme'
import { Avatar, type AvatarProps } from '@/shared/ui'

import { getFirstName, type Member } from './member'
import { useMembersQuery } from './queries'

// Assigned by index, so that members with the same initial differ in color.
const MEMBER_TONES: Tone[] = ['green', 'blue', 'rose', 'violet', 'amber', 'teal', 'red']

export function MemberAvatar({ member, size }: { member: Member; size?: AvatarProps['size'] }) {
  const { data: members = [] } = useMembersQuery()

  return (
    <Avatar
      name={getFirstName(member.name)}
      size={size}
      tone={MEMBER_TONES[members.findIndex(({ id }) => id === member.id)]}
    />
  )
}
