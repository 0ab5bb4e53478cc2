import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import {
  type Booking,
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
  const slotSelection = useSlotSelection(booking)
  const reschedule = useMutation({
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
  })
  const { slotStart } = slotSelection

  function submitSlot() {
    if (slotStart !== undefined) {
      reschedule.mutate(slotStart, { onSuccess: () => onSaved() })
    }
  }

  const footer = (
    <>
      <ErrorNotice error={reschedule.error} onRetry={submitSlot} />
      <Button
        label={t('booking.confirmSlot')}
        requiresNetwork
        isDisabled={slotStart === undefined}
        isPending={reschedule.isPending}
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
