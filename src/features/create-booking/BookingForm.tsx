import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'

import type { Address } from '@/entities/address'
import { FastingNotice, SlotPicker, useSlotSelection } from '@/entities/booking'
import { TotalPrice, useCart } from '@/entities/lab-package'
import type { Member } from '@/entities/member'
import { getRefusal } from '@/shared/api'
import { Button, Column, ErrorNotice, IconLabel, ListCard, Row, Screen, Section, StackHeader, Text } from '@/shared/ui'

import { CartSection } from './CartSection'
import { CollectionAddressRow } from './CollectionAddressRow'
import { PatientRow } from './PatientRow'
import { useCreateBookingMutation } from './useCreateBookingMutation'

interface BookingFormProps {
  member: Member
  address: Address | undefined
  onMemberChange(memberId: string): void
  onAddressChange(addressId: string): void
}

export function BookingForm({ member, address, onMemberChange, onAddressChange }: BookingFormProps) {
  const { t } = useTranslation()
  const { packages } = useCart()
  const slotSelection = useSlotSelection(address?.pincode)
  const createBooking = useCreateBookingMutation()
  const { slotStart } = slotSelection
  const isComplete = address !== undefined && slotStart !== undefined && packages.length > 0

  function submitBooking() {
    if (isComplete) {
      // Pins a preselected slot, so that a retry sends the same one even if availability has changed.
      slotSelection.selectSlot(slotStart)
      createBooking.mutate({
        memberId: member.id,
        addressId: address.id,
        slotStart,
        packageIds: packages.map(({ id }) => id),
      })
    }
  }

  function retryBooking() {
    // A request that timed out may have taken the slot's last place, which leaves the form incomplete.
    if (!isComplete && createBooking.variables !== undefined) {
      createBooking.mutate(createBooking.variables)
    } else {
      submitBooking()
    }
  }

  const footer = (
    <>
      <ErrorNotice error={createBooking.error} onRetry={retryBooking} />
      <Row gap="xxl">
        <TotalPrice packages={packages} />
        <Column flex={1}>
          <Button
            label={t('booking.continue')}
            isDisabled={!isComplete}
            isPending={createBooking.isPending}
            requiresNetwork
            onPress={submitBooking}
          />
        </Column>
      </Row>
    </>
  )
  return (
    <Screen header={<StackHeader title={t('booking.formTitle')} />} footer={footer}>
      <ListCard>
        <PatientRow member={member} onChange={onMemberChange} />
        <CollectionAddressRow address={address} onChange={onAddressChange} />
      </ListCard>
      <Section title={t('booking.pickSlot')}>
        {address ? (
          <SlotPicker selection={slotSelection} />
        ) : (
          <Text color="secondaryText">{t('booking.addressNeeded')}</Text>
        )}
      </Section>
      {slotStart !== undefined && (
        <FastingNotice
          slotStart={slotStart}
          fastingHours={Math.max(0, ...packages.map(({ fastingHours }) => fastingHours))}
        />
      )}
      <CartSection unavailablePackageId={getRefusal(createBooking.error)?.params.packageId?.toString()} />
      <IconLabel icon={ShieldCheck} label={t('booking.refundPromise')} />
    </Screen>
  )
}
