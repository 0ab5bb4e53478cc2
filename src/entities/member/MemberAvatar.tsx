import { Avatar, type AvatarProps } from '@/shared/ui'

import type { Member } from './member'

export function MemberAvatar({ member, size }: { member: Member; size?: AvatarProps['size'] }) {
  return <Avatar name={member.name} size={size} tone={member.isSelf ? 'green' : undefined} />
}
