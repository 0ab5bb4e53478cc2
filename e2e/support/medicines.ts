import type { Schemas } from '@/shared/api'

import type { NotificationCenterState } from '../../dev/stand-ins/createNotificationCenter'
import type { AppPage } from './AppPage'
import { type Account, getServerNow } from './server'

export const WHEN_NEEDED_MEDICINE: Partial<Schemas['MedicineInput']> = {
  name: 'Dolo 650',
  unit: 'tablet',
  schedules: [],
}

/** Creates Telma 40 for Self: one tablet daily at `time`, with the nearest chemist as its pharmacy. */
export async function createMedicine(
  { api, memberId }: Account,
  { time = '08:00', ...overrides }: Partial<Schemas['MedicineInput']> & { time?: string } = {},
) {
  const startDate = (await getServerNow()).format('YYYY-MM-DD')
  const nearest = await api.GET('/providers/nearest-chemist')
  const { data } = await api.POST('/medicines', {
    body: {
      memberId,
      name: 'Telma 40',
      form: 'tablet',
      pillsLeft: 20,
      pharmacyId: nearest.data!.chemist?.id,
      schedules: [{ dose: 1, unit: 'tablet', times: [time], weekdays: [1, 2, 3, 4, 5, 6, 7], startDate }],
      ...overrides,
    },
  })
  return data!
}

export async function listMedicines({ api }: Account) {
  return (await api.GET('/medicines')).data!.items
}

export function getNotification(app: AppPage) {
  return app.page.getByRole('group', { name: 'Notification' })
}

export function getNotificationState(app: AppPage): Promise<NotificationCenterState> {
  return app.page.evaluate(() => JSON.parse(localStorage.getItem('preview.notifications')!).state)
}

export async function waitForScheduledReminders(app: AppPage) {
  await app.page.waitForFunction(() => localStorage.getItem('preview.notifications')?.includes('dose/'))
}

export async function selectMember(app: AppPage, name: string) {
  await app.pressButton(/switch family member$/)
  await app.pressRadio(new RegExp(name))
}

export async function openManualEntry(app: AppPage) {
  await app.pressButton('Add a medicine')
  await app.pressButton(/^Enter it yourself/)
}
