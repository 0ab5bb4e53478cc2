import { useMutation } from '@tanstack/react-query'

import { BOOKINGS_QUERY_KEY, type PayableBooking, storeBooking } from '@/entities/booking'
import { readBody } from '@/shared/api'
import { useServices } from '@/shared/services'

export function useCheckout(booking: PayableBooking) {
  const { api, queryClient } = useServices()
  const params = { path: { booking_id: booking.id } }
  const startPayment = useMutation({
    mutationFn: async () => {
      const checkout = await readBody(api.POST('/bookings/{booking_id}/payment', { params }))
      return { ...checkout, wasAmountShown: checkout.amountPaise === booking.amountPaise }
    },
    onSettled: checkout => {
      if (!checkout?.wasAmountShown) {
        queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY })
      }
    },
  })
  const verifyPayment = useMutation({
    mutationFn: () => readBody(api.POST('/bookings/{booking_id}/payment/verify', { params })),
    onSuccess: verifiedBooking => storeBooking(queryClient, verifiedBooking),
  })
  const checkout = startPayment.data
  // Staff can correct a quote just before Pay is pressed, or while the card page is open.
  const hasPriceChanged =
    checkout !== undefined && (!checkout.wasAmountShown || checkout.amountPaise !== booking.amountPaise)

  return {
    startPayment,
    verifyPayment,
    hasPriceChanged,
    openCheckout: hasPriceChanged ? undefined : checkout,
    /** However the card page ends, only the processor knows whether the card was charged. */
    closeCardPage() {
      startPayment.reset()
      verifyPayment.mutate()
    },
  }
}
