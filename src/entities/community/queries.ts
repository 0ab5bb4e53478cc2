import { useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { cursorPagination, flattenPages, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

export type CommunityProfile = Schemas['CommunityProfileResponse']
export type Challenge = Schemas['ChallengeResponse']
export type Tier = Schemas['Tier']
export type Neighbor = Schemas['NeighborResponse']
export type LeaderboardScope = Schemas['LeaderboardScope']

/** Also the push topic whose messages invalidate these queries. */
export const COMMUNITY_QUERY_KEY = ['community']

export function useCommunityProfileQuery() {
  const { api } = useServices()
  return useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'profile'],
    queryFn: () => readBody(api.GET('/community/profile')),
  })
}

export function useLeaderboardQuery(scope: LeaderboardScope) {
  const { api } = useServices()
  return useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'leaderboard', scope],
    queryFn: async () => (await readBody(api.GET('/leaderboards', { params: { query: { scope } } }))).items,
  })
}

export function useChallengesQuery() {
  const { api } = useServices()
  return useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'challenges'],
    queryFn: async () => (await readBody(api.GET('/challenges'))).items,
  })
}

export function useFeedQuery() {
  const { api } = useServices()
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...COMMUNITY_QUERY_KEY, 'feed'],
    queryFn: ({ pageParam }) => readBody(api.GET('/community/feed', { params: { query: { cursor: pageParam } } })),
    select: flattenPages,
  })
}

export function usePointsHistoryQuery() {
  const { api } = useServices()
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...COMMUNITY_QUERY_KEY, 'points'],
    queryFn: ({ pageParam }) => readBody(api.GET('/community/points', { params: { query: { cursor: pageParam } } })),
    select: flattenPages,
  })
}

export function useReceivedCheersQuery() {
  const { api } = useServices()
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...COMMUNITY_QUERY_KEY, 'cheers'],
    queryFn: ({ pageParam }) => readBody(api.GET('/cheers', { params: { query: { cursor: pageParam } } })),
    select: flattenPages,
  })
}
