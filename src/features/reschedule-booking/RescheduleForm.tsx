import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import {
  type Booking,
  BOOKINGS_QUERY_KEY,
  BookingSummary,
  FastingNotice,
  SlotPicker,
  storeBooking,
  useSlotSelection,
} from '@/entities/booking'
import { readBody } from '@/shared/api'
import { useServices } from '@/shared/services'
import { Button, ErrorNotice, Screen, Section, showToast, StackHeader } from '@/shared/ui'

export function RescheduleForm({ booking, onSaved }: { booking: Booking; onSaved(): void }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const slotSelection = useSlotSelection({ ...booking, initialSlotStart: booking.slotStart })
  const rescheduleBooking = useMutation({
    mutationFn: (slotStart: string) =>
      readBody(
        api.POST('/bookings/{booking_id}/reschedule', {
          params: { path: { booking_id: booking.id } },
          body: { slotStart },
        }),
      ),
    onSuccess: movedBooking => {
      storeBooking(queryClient, movedBooking)
      showToast(t('booking.rescheduled'))
    },
    onError: () => {
      queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY })
    },
  })
  const { slotStart } = slotSelection
  const isCurrentSlot = slotStart === booking.slotStart

  function submitSlot() {
    if (slotStart !== undefined) {
      // Pins a preselected slot, so that a retry sends the same one even if availability has changed.
      slotSelection.selectSlot(slotStart)
      rescheduleBooking.mutate(slotStart, { onSuccess: () => onSaved() })
    }
  }

  const footer = (
    <>
      {rescheduleBooking.variables === slotStart && (
        <ErrorNotice error={rescheduleBooking.error} onRetry={submitSlot} />
      )}
      <Button
        label={isCurrentSlot ? t('booking.currentSlot') : t('booking.confirmSlot')}
        requiresNetwork
        isDisabled={slotStart === undefined || isCurrentSlot}
        isPending={rescheduleBooking.isPending}
        onPress={submitSlot}
      />
    </>
  )
  return (
    <Screen header={<StackHeader title={t('booking.reschedule')} />} footer={footer}>
      <BookingSummary booking={booking} />
      <Section title={t('booking.pickNewSlot')}>
        <SlotPicker selection={slotSelection} />
      </Section>
      {slotStart !== undefined && <FastingNotice slotStart={slotStart} fastingHours={booking.fastingHours} />}
    </Screen>
  )
}
