import { useStore } from 'zustand'

import { createPersistedStore, type PersistedStore, type Services, useServices } from '@/shared/services'

import { DAY_MS, MINUTE_MS } from './time'

export const SNOOZE_MINUTES = 10

/** The doses that one member has in one minute. They share a notification and a snooze. */
export interface DoseGroup {
  memberId: string
  dueAtMs: number
}

export interface Snooze extends DoseGroup {
  untilMs: number
}

interface SnoozeState {
  snoozes: Snooze[]
}

declare module '@/shared/services' {
  interface Stores {
    doseSnoozes: PersistedStore<SnoozeState>
  }
}

export function createDoseSnoozeStore() {
  return createPersistedStore<SnoozeState>({ name: 'doseSnoozes', version: 1, initialState: { snoozes: [] } })
}

function isSameGroup(first: DoseGroup, second: DoseGroup): boolean {
  return first.memberId === second.memberId && first.dueAtMs === second.dueAtMs
}

export function useSnooze(group: DoseGroup): Snooze | undefined {
  return useStore(useServices().stores.doseSnoozes, ({ snoozes }) => snoozes.find(snooze => isSameGroup(snooze, group)))
}

export async function snoozeDoses({ device, stores }: Services, group: DoseGroup): Promise<void> {
  const nowMs = device.clock.getNow().getTime()
  await stores.doseSnoozes.setState(({ snoozes }) => ({
    snoozes: [
      ...snoozes.filter(snooze => !isSameGroup(snooze, group) && snooze.untilMs > nowMs - DAY_MS),
      { memberId: group.memberId, dueAtMs: group.dueAtMs, untilMs: nowMs + SNOOZE_MINUTES * MINUTE_MS },
    ],
  }))
}
