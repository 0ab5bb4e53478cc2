import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useEffect, useEffectEvent } from 'react'
import { useTranslation } from 'react-i18next'

import type { Address } from '@/entities/address'
import { FastingNotice, SlotPicker, useSlotSelection } from '@/entities/booking'
import { appendTestName, TotalPrice, useCart, useCartPackages } from '@/entities/lab-package'
import type { Member } from '@/entities/member'
import { getRefusal } from '@/shared/api'
import { useDisclosure } from '@/shared/lib'
import { useRootNavigation } from '@/shared/navigation'
import { Button, Column, ErrorNotice, IconLabel, ListCard, Row, Screen, Section, StackHeader, Text } from '@/shared/ui'

import { CartSection } from './CartSection'
import { CollectionAddressRow } from './CollectionAddressRow'
import { PatientRow } from './PatientRow'
import { PrescriptionSheet } from './PrescriptionSheet'
import { UploadFailureNotice } from './UploadFailureNotice'
import { useCreateBookingMutation } from './useCreateBookingMutation'
import { usePrescriptionUpload } from './usePrescriptionUpload'

interface BookingFormProps {
  member: Member
  address: Address | undefined
  /** Opens the form with the prescription sheet showing. */
  shouldAddPrescription: boolean
  onMemberChange(memberId: string): void
  onAddressChange(addressId: string): void
}

export function BookingForm({
  member,
  address,
  shouldAddPrescription,
  onMemberChange,
  onAddressChange,
}: BookingFormProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { prescriptionFileId, ...cart } = useCart()
  const packages = useCartPackages()
  const prescriptionSheet = useDisclosure()
  const upload = usePrescriptionUpload()
  const fastingHours = Math.max(0, ...packages.map(labPackage => labPackage.fastingHours))
  const slotSelection = useSlotSelection({ pincode: address?.pincode, fastingHours })
  const createBooking = useCreateBookingMutation()
  const askForPrescription = useEffectEvent(() => prescriptionFileId === null && prescriptionSheet.open())
  useEffect(() => {
    if (shouldAddPrescription) {
      askForPrescription()
    }
  }, [shouldAddPrescription])

  const { slotStart } = slotSelection
  // A name that is still in its field counts, although the user has not pressed Add.
  const customTests = appendTestName(cart.customTests, cart.customTestDraft ?? '')
  const needsQuote = customTests.length > 0 || packages.length === 0
  const hasTests = cart.itemCount > 0 || customTests.length > 0
  const isComplete = address !== undefined && slotStart !== undefined && hasTests && !upload.isUploading
  const formValues = {
    memberId: member.id,
    addressId: address?.id,
    slotStart: slotSelection.chosenSlot?.slotStart,
    packageIds: packages.map(({ id }) => id),
    customTests,
    prescriptionFileId,
  }
  const refusal = getRefusal(createBooking.error)
  const isRefusalOutdated = Boolean(refusal) && JSON.stringify(formValues) !== JSON.stringify(createBooking.variables)

  function openAddressForm() {
    navigation.navigate('AddressForm', { returnTo: 'Booking' })
  }

  function submitBooking() {
    if (isComplete) {
      // Pins a preselected slot, so that a retry sends the same one even if availability has changed.
      slotSelection.selectSlot(slotStart)
      createBooking.mutate({ ...formValues, addressId: address.id, slotStart })
    }
  }

  function retryBooking() {
    // A request that timed out may have taken the slot's remaining capacity, which leaves the form incomplete.
    if (!isComplete && createBooking.variables !== undefined) {
      createBooking.mutate(createBooking.variables)
    } else {
      submitBooking()
    }
  }

  const needsSlot = slotSelection.daySlots.length > 0 && slotSelection.chosenSlot === undefined
  const submitLabel = needsQuote ? t('booking.requestQuote') : t('booking.continue')
  const footer = (
    <>
      <UploadFailureNotice upload={upload} />
      <ErrorNotice error={isRefusalOutdated ? null : createBooking.error} onRetry={retryBooking} />
      <Row gap="xxl">
        {!needsQuote && <TotalPrice packages={packages} />}
        <Column flex={1}>
          {address === undefined ? (
            <Button label={t('address.add')} requiresNetwork onPress={openAddressForm} />
          ) : (
            <Button
              label={needsSlot ? t('booking.pickSlot') : submitLabel}
              isDisabled={!isComplete}
              isPending={createBooking.isPending}
              requiresNetwork
              onPress={submitBooking}
            />
          )}
        </Column>
      </Row>
    </>
  )
  return (
    <Screen header={<StackHeader title={t('booking.formTitle')} />} footer={footer}>
      <ListCard>
        <PatientRow member={member} onChange={onMemberChange} />
        <CollectionAddressRow address={address} onChange={onAddressChange} onAdd={openAddressForm} />
      </ListCard>
      <Section title={t('booking.pickSlot')}>
        {address ? (
          <SlotPicker selection={slotSelection} />
        ) : (
          <Text color="secondaryText">{t('booking.addressNeeded')}</Text>
        )}
      </Section>
      {slotStart !== undefined && <FastingNotice slotStart={slotStart} fastingHours={fastingHours} />}
      <CartSection
        unavailablePackageId={refusal?.params.packageId?.toString()}
        needsQuote={needsQuote}
        isUploading={upload.isUploading}
        onAddPrescription={prescriptionSheet.open}
      />
      <IconLabel icon={ShieldCheck} label={needsQuote ? t('booking.quotePolicy') : t('booking.refundPolicy')} />
      <PrescriptionSheet disclosure={prescriptionSheet} onSelect={upload.pickFile} />
    </Screen>
  )
}
