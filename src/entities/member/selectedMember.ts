import { useStore } from 'zustand'

import { createPersistedStore, type PersistedStore, useServices } from '@/shared/services'
import type { QueryState } from '@/shared/ui'

import type { Member } from './member'
import { useMembersQuery } from './queries'

interface SelectedMemberState {
  memberId: string | null
}

declare module '@/shared/services' {
  interface Stores {
    selectedMember: PersistedStore<SelectedMemberState>
  }
}

export function createSelectedMemberStore() {
  return createPersistedStore<SelectedMemberState>({
    name: 'selectedMember',
    version: 1,
    initialState: { memberId: null },
  })
}

/** Returns the member whom Home, Medicines and Health show. It falls back to Self if that member was deleted. */
export function useSelectedMemberQuery(): QueryState<Member> {
  const memberId = useStore(useServices().stores.selectedMember, state => state.memberId)
  const { data: members, error, isPaused, refetch } = useMembersQuery()
  const member = members?.find(({ id }) => id === memberId) ?? members?.find(({ isSelf }) => isSelf)
  return { data: member, error, isPaused, refetch }
}

export function useSelectMember(): (memberId: string) => void {
  const store = useServices().stores.selectedMember
  return memberId => store.setState({ memberId })
}
