import { infiniteQueryOptions, type QueryClient, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { type ApiClient, cursorPagination, findInCachedPages, flattenPages, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

import type { Booking } from './booking'

const SLOTS_REFETCH_INTERVAL_MS = 30_000

export const BOOKINGS_QUERY_KEY = ['bookings']
const BOOKING_LISTS_QUERY_KEY = [...BOOKINGS_QUERY_KEY, 'list']

function getBookingQueryKey(bookingId: string) {
  return [...BOOKINGS_QUERY_KEY, 'detail', bookingId]
}

interface BookingFilter {
  scope: Schemas['BookingScope']
  memberId?: string
}

export function getBookingsQueryOptions(api: ApiClient, filter: BookingFilter) {
  return infiniteQueryOptions({
    queryKey: [...BOOKING_LISTS_QUERY_KEY, filter],
    queryFn: ({ pageParam }) => readBody(api.GET('/bookings', { params: { query: { ...filter, cursor: pageParam } } })),
    ...cursorPagination,
  })
}

export function useBookingsQuery(filter: BookingFilter) {
  return useInfiniteQuery({ ...getBookingsQueryOptions(useServices().api, filter), select: flattenPages })
}

export function useBookingQuery(bookingId: string) {
  const { api, queryClient } = useServices()
  return useQuery({
    queryKey: getBookingQueryKey(bookingId),
    queryFn: () => readBody(api.GET('/bookings/{booking_id}', { params: { path: { booking_id: bookingId } } })),
    placeholderData: () => findInCachedPages<Booking>(queryClient, BOOKING_LISTS_QUERY_KEY, bookingId),
  })
}

export function useBookingDefaultsQuery() {
  const { api } = useServices()
  return useQuery({
    queryKey: [...BOOKINGS_QUERY_KEY, 'defaults'],
    queryFn: async () => (await readBody(api.GET('/booking-defaults'))).items,
  })
}

export function useSlotsQuery(pincode: string | undefined, minLeadHours: number) {
  const { api } = useServices()
  return useQuery({
    queryKey: [...BOOKINGS_QUERY_KEY, 'slots', pincode, minLeadHours],
    queryFn:
      pincode === undefined
        ? skipToken
        : async () => (await readBody(api.GET('/slots', { params: { query: { pincode, minLeadHours } } }))).items,
    staleTime: 0,
    refetchInterval: SLOTS_REFETCH_INTERVAL_MS,
    meta: { persistence: 'none' },
  })
}

/** Caches the `booking` that a mutation returned, and marks the lists and slots as stale. */
export function storeBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.invalidateQueries({ queryKey: BOOKINGS_QUERY_KEY })
  queryClient.setQueryData(getBookingQueryKey(booking.id), booking)
}
