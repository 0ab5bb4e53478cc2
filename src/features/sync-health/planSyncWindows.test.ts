import { combineIst } from '@/shared/lib'

import { planSyncWindows } from './planSyncWindows'

const NOW = combineIst('2027-01-11', '05:00')

it.each([undefined, '2025-01-01'])('covers 90 days without a gap when lastSyncDate is %s', lastSyncDate => {
  const syncWindows = planSyncWindows(lastSyncDate, NOW)

  const starts = syncWindows.map(({ start }) => start)
  const ends = syncWindows.map(({ end }) => end)
  expect([combineIst('2026-10-14'), ...ends]).toEqual([...starts, NOW])
})

it('starts 3 days before the last sync', () => {
  expect(planSyncWindows('2027-01-10', NOW)).toEqual([{ start: combineIst('2027-01-07'), end: NOW, isRecent: true }])
})

it('still syncs after the clock was set back', () => {
  expect(planSyncWindows('2027-03-01', NOW)).toHaveLength(1)
})
