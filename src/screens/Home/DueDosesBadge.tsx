export function DueDosesBadge(_props: { memberId: string }) {
  return null
}
