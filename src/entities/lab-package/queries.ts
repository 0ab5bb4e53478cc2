import { type QueryClient, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query'

import { type ApiClient, cursorPagination, findInCachedPages, flattenPages, readBody, type Schemas } from '@/shared/api'
import { useServices } from '@/shared/services'

export type LabPackage = Schemas['PackageSummary']
export type PackageCategory = Schemas['PackageCategory']

const PACKAGE_LISTS_QUERY_KEY = ['packages', 'list']

export function usePackagesQuery(filter: { q: string; category: PackageCategory | null }) {
  const { api } = useServices()
  return useInfiniteQuery({
    queryKey: [...PACKAGE_LISTS_QUERY_KEY, filter],
    queryFn: ({ pageParam }) => readBody(api.GET('/packages', { params: { query: { ...filter, cursor: pageParam } } })),
    ...cursorPagination,
    select: flattenPages,
    meta: filter.q === '' ? undefined : { persistence: 'none' },
  })
}

export function getPackageQueryOptions(api: ApiClient, packageId: string) {
  return queryOptions({
    queryKey: ['packages', 'detail', packageId],
    queryFn: () => readBody(api.GET('/packages/{package_id}', { params: { path: { package_id: packageId } } })),
  })
}

export function usePackageQuery(packageId: string) {
  return useQuery(getPackageQueryOptions(useServices().api, packageId))
}

export function findCachedPackage(queryClient: QueryClient, packageId: string): LabPackage | undefined {
  return findInCachedPages<LabPackage>(queryClient, PACKAGE_LISTS_QUERY_KEY, packageId)
}
