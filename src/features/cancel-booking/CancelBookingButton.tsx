import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { type Booking, storeBooking } from '@/entities/booking'
import { readBody } from '@/shared/api'
import { formatRupees, useDisclosure } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, ConfirmSheet } from '@/shared/ui'

export function CancelBookingButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const sheet = useDisclosure()
  const cancelBooking = useMutation({
    mutationFn: () =>
      readBody(api.POST('/bookings/{booking_id}/cancel', { params: { path: { booking_id: booking.id } } })),
    onSuccess: cancelledBooking => storeBooking(queryClient, cancelledBooking),
  })
  const paidPaise = booking.paymentState === 'captured' ? booking.amountPaise : null

  return (
    <>
      <Button variant="dangerOutline" label={t('booking.cancel')} requiresNetwork onPress={sheet.open} />
      <ConfirmSheet
        disclosure={sheet}
        title={t('booking.cancelTitle')}
        message={
          paidPaise === null
            ? t('booking.cancelUnpaidMessage')
            : t('booking.cancelPaidMessage', { amount: formatRupees(paidPaise) })
        }
        confirmLabel={t('booking.cancelConfirm')}
        dismissLabel={t('booking.keep')}
        mutation={cancelBooking}
        onConfirm={cancelBooking.mutate}
      />
    </>
  )
}
