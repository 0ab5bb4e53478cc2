import type { ReactNode } from 'react'

import { QueryFallback } from '../feedback/QueryBoundary'
import type { QueryState } from '../feedback/queryState'
import { StackHeader } from './Header'
import { Screen } from './Screen'

interface QueryScreenProps<Data> {
  query: QueryState<Data>
  /** The header's title until the data arrives. */
  title?: string
  skeleton?: ReactNode
  /** Renders the whole screen, including its header and footer. */
  children(data: Data): ReactNode
}

/** A QueryBoundary for a pushed screen whose header or footer depends on the data. */
export function QueryScreen<Data>({ query, title, skeleton, children }: QueryScreenProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data)
  }
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  )
}
