import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { getMembersQueryOptions, type Member } from '@/entities/member'
import { useServices } from '@/shared/services'
import { DeleteButton, showToast } from '@/shared/ui'

export function DeleteMemberButton({ member }: { member: Member }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const deleteMember = useMutation({
    mutationFn: () => api.DELETE('/members/{member_id}', { params: { path: { member_id: member.id } } }),
    onSuccess: () => {
      // Not left to the refetch: the member's reminders must stop even if the network fails now.
      queryClient.setQueryData(getMembersQueryOptions(api).queryKey, members =>
        members?.filter(({ id }) => id !== member.id),
      )
      queryClient.invalidateQueries()
      showToast(t('member.deleted', { name: member.name }))
    },
  })

  return <DeleteButton name={member.name} message={t('member.deleteMessage')} mutation={deleteMember} />
}
