import { removeCachedMedicines, removeOutboxEntries } from '@/entities/medicine'
import { getMembersQueryOptions } from '@/entities/member'
import type { Services } from '@/shared/services'

/** Removes the medicines, outbox entries and snoozes of every member who is absent from the members query. */
export function removeDeletedMemberData(services: Services): void {
  const { api, queryClient, stores } = services
  const members = queryClient.getQueryData(getMembersQueryOptions(api).queryKey)
  if (members === undefined) {
    return
  }
  const hasDeletedMember = ({ memberId }: { memberId: string }) => !members.some(({ id }) => id === memberId)

  removeCachedMedicines(queryClient, hasDeletedMember)
  removeOutboxEntries(services, hasDeletedMember)
  stores.doseSnoozes.setState(({ snoozes }) => ({ snoozes: snoozes.filter(snooze => !hasDeletedMember(snooze)) }))
}
