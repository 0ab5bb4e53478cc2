import type { Member } from '@/entities/member'

export function TodayDosesSection(_props: { member: Member }) {
  return null
}
