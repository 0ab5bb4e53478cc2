import { useMutation } from '@tanstack/react-query'

import { BOOKINGS_QUERY_KEY, storeBooking } from '@/entities/booking'
import { useCart } from '@/entities/lab-package'
import { getRefusal, readBody, type Schemas, useIdempotencyHeader } from '@/shared/api'
import { useRootNavigation } from '@/shared/navigation'
import { useServices } from '@/shared/services'
import { showErrorToast } from '@/shared/ui'

export function useCreateBookingMutation() {
  const { api, queryClient } = useServices()
  const navigation = useRootNavigation()
  const cart = useCart()
  const header = useIdempotencyHeader()

  function openSavedBooking(screenName: 'Payment' | 'BookingStatus', bookingId: string) {
    navigation.popToTop()
    navigation.navigate(screenName, { bookingId })
    cart.resetCart()
  }

  return useMutation({
    mutationFn: (body: Schemas['BookingInput']) => readBody(api.POST('/bookings', { body, params: { header } })),
    onSuccess: booking => {
      storeBooking(queryClient, booking)
      openSavedBooking(booking.state === 'pending_payment' ? 'Payment' : 'BookingStatus', booking.id)
    },
    onError: error => {
      queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY })
      const refusal = getRefusal(error)
      if (refusal?.errorCode === 'booking_already_created') {
        showErrorToast(error)
        openSavedBooking('BookingStatus', String(refusal.params.bookingId))
      }
    },
  })
}
