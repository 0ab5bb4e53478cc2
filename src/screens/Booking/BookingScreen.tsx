import { useTranslation } from 'react-i18next'

import { useAddressesQuery } from '@/entities/address'
import { useBookingDefaultsQuery } from '@/entities/booking'
import { useMembersQuery, useSelectedMemberQuery } from '@/entities/member'
import { BookingForm } from '@/features/create-booking'
import type { RootStackScreenProps } from '@/shared/navigation'
import { combineQueries, QueryScreen } from '@/shared/ui'

export function BookingScreen({ route, navigation }: RootStackScreenProps<'Booking'>) {
  const { t } = useTranslation()
  const { data: members = [] } = useMembersQuery()
  const prefillQuery = combineQueries(useAddressesQuery(), useBookingDefaultsQuery())
  const formQuery = combineQueries(useSelectedMemberQuery(), prefillQuery)

  return (
    <QueryScreen query={formQuery} title={t('booking.formTitle')}>
      {([selectedMember, [addresses, defaults]]) => {
        const memberId = route.params?.memberId ?? defaults[0]?.memberId
        const member = members.find(({ id }) => id === memberId) ?? selectedMember
        const addressId = route.params?.addressId ?? defaults.find(entry => entry.memberId === member.id)?.addressId
        return (
          <BookingForm
            member={member}
            address={addresses.find(({ id }) => id === addressId) ?? addresses[0]}
            shouldAddPrescription={route.params?.shouldAddPrescription ?? false}
            onMemberChange={id => navigation.setParams({ memberId: id, addressId: undefined })}
            onAddressChange={id => navigation.setParams({ addressId: id })}
          />
        )
      }}
    </QueryScreen>
  )
}
