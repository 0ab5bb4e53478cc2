/** The part of a TanStack Query result that decides which state is shown. */
export interface QueryState<Data> {
  data: Data | undefined
  error: Error | null
  isPaused: boolean
  refetch(): Promise<unknown>
}

/** Returns a state that has data once both queries do. */
export function combineQueries<First, Second>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data: first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    isPaused: first.isPaused || second.isPaused,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  }
}
