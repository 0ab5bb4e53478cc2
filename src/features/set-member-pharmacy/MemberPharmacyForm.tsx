import { useMutation } from '@tanstack/react-query'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Pill from 'lucide-react-native/icons/pill'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { MemberSheet, useMembersQuery } from '@/entities/member'
import { useDisclosure } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, Notice, Screen, showErrorToast, StackHeader } from '@/shared/ui'

interface MemberPharmacyFormProps {
  pharmacyId: string
  /** The chemist's details, shown above the form. */
  children: ReactNode
}

export function MemberPharmacyForm({ pharmacyId, children }: MemberPharmacyFormProps) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const { data: members = [] } = useMembersQuery()
  const memberSheet = useDisclosure()
  const setPharmacy = useMutation({
    mutationFn: (memberId: string) =>
      api.PUT('/members/{member_id}/pharmacy', { params: { path: { member_id: memberId } }, body: { pharmacyId } }),
    // Refill prompts name the member's pharmacy too.
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showErrorToast,
  })
  const customerNames = members.filter(member => member.pharmacyId === pharmacyId).map(({ shortName }) => shortName)

  function chooseMember() {
    const [firstMember, ...otherMembers] = members
    if (firstMember !== undefined && otherMembers.length === 0) {
      setPharmacy.mutate(firstMember.id)
    } else {
      memberSheet.open()
    }
  }

  return (
    <Screen
      header={<StackHeader />}
      footer={
        <Button
          label={t('nearby.setPharmacy')}
          requiresNetwork
          isDisabled={customerNames.length === members.length}
          isPending={setPharmacy.isPending}
          onPress={chooseMember}
        />
      }
    >
      {children}
      {customerNames.length > 0 ? (
        <Notice
          tone="green"
          icon={CircleCheck}
          title={t('nearby.pharmacyOf', { names: customerNames.join(', ') })}
          message={t('nearby.pharmacyHint')}
        />
      ) : (
        <Notice tone="blue" icon={Pill} title={t('nearby.pharmacyHintTitle')} message={t('nearby.pharmacyOffer')} />
      )}
      <MemberSheet
        disclosure={memberSheet}
        title={t('nearby.pharmacyTitle')}
        value={undefined}
        onChange={setPharmacy.mutate}
      />
    </Screen>
  )
}
