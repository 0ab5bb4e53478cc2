import type { Member } from '@/entities/member'

export function StepsSection(_props: { member: Member }) {
  return null
}
