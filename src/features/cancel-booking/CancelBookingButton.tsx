import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { type Booking, isPaid, storeBooking } from '@/entities/booking'
import { readBody } from '@/shared/api'
import { formatRupees } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { DestructiveButton } from '@/shared/ui'

export function CancelBookingButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation()
  const { api, queryClient } = useServices()
  const cancelBooking = useMutation({
    mutationFn: () =>
      readBody(api.POST('/bookings/{booking_id}/cancel', { params: { path: { booking_id: booking.id } } })),
    onSuccess: cancelledBooking => storeBooking(queryClient, cancelledBooking),
  })
  const paidPaise = isPaid(booking) ? booking.amountPaise : null

  return (
    <DestructiveButton
      label={t('booking.cancel')}
      title={t('booking.cancelTitle')}
      message={
        paidPaise === null
          ? t('booking.cancelUnpaidMessage')
          : t('booking.cancelPaidMessage', { amount: formatRupees(paidPaise) })
      }
      confirmLabel={t('booking.cancelConfirm')}
      dismissLabel={t('booking.keep')}
      mutation={cancelBooking}
    />
  )
}
