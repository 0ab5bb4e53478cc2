import { useMutation } from '@tanstack/react-query'

import { BOOKINGS_QUERY_KEY, storeBooking } from '@/entities/booking'
import { readBody } from '@/shared/api'
import { useServices } from '@/shared/services'

export function useCheckout(bookingId: string) {
  const { api, queryClient } = useServices()
  const params = { path: { booking_id: bookingId } }
  const startPayment = useMutation({
    mutationFn: () => readBody(api.POST('/bookings/{booking_id}/payment', { params })),
    onError: () => {
      queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY })
    },
  })
  const verifyPayment = useMutation({
    mutationFn: () => readBody(api.POST('/bookings/{booking_id}/payment/verify', { params })),
    onSuccess: booking => storeBooking(queryClient, booking),
  })

  return {
    startPayment,
    verifyPayment,
    /** However the card page ends, only the processor knows whether the card was charged. */
    closeCardPage() {
      startPayment.reset()
      verifyPayment.mutate()
    },
  }
}
