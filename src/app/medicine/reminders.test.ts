import AsyncStorage from '@react-native-async-storage/async-storage'

import { logDoses, removeCachedMedicines, storeMedicine } from '@/entities/medicine'
import { MEMBERS_QUERY_KEY } from '@/entities/member'

import { buildMember, buildParent } from '../../../dev/fixture-server/builders/account'
import { buildBooking, buildConfirmedBooking } from '../../../dev/fixture-server/builders/booking'
import { buildMedicine, buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { flushPromises, startHeadlessApp } from '../../../test/startHeadlessApp'

const FASTING_FIELDS = { slotStart: '2027-01-12T07:00:00+05:30', fastingHours: 10 }
const FASTING_ROUTES = { 'GET /bookings': () => buildPage([buildConfirmedBooking(FASTING_FIELDS)]) }

function buildMedicineAt(times, overrides = {}) {
  return buildMedicine({ schedules: [buildSchedule({ id: `schedule-${overrides.id}`, times })], ...overrides })
}

function listPendingNotifications(app) {
  return app.center.store.getState().pending
}

it('schedules 14 days of reminders', async () => {
  const app = await startHeadlessApp([buildMedicine()])

  expect(app.listReminderTimes()).toEqual(Array.from({ length: 14 }, (_, index) => `${11 + index} 20:00`))
})

it('shows one notification per member and minute', async () => {
  const app = await startHeadlessApp([
    buildMedicineAt(['20:00'], { id: 'a' }),
    buildMedicineAt(['20:00'], { id: 'b' }),
    buildMedicineAt(['20:00'], { id: 'c', memberId: buildParent().id }),
  ])

  expect(app.setClock('11 20:00')).toMatchObject([
    { title: 'Your 8:00 pm IST dose, 11 Jan', body: '2 medicines are due.' },
    { title: "Madhav's 8:00 pm IST dose, 11 Jan", body: '1 medicine is due.' },
  ])
})

it('gives unanswered reminders of different days different titles', async () => {
  const app = await startHeadlessApp([buildMedicine()])

  const titles = app.setClock('12 20:00').map(({ title }) => title)

  expect(titles).toEqual(['Your 8:00 pm IST dose, 11 Jan', 'Your 8:00 pm IST dose, 12 Jan'])
})

it('names no medicine or test by default', async () => {
  const app = await startHeadlessApp([buildMedicine()], { routes: FASTING_ROUTES })

  expect(JSON.stringify(listPendingNotifications(app))).not.toMatch(/Telma|Checkup/)
})

it('names the medicines once showsNames is on', async () => {
  const app = await startHeadlessApp([buildMedicine()])

  app.services.stores.reminderOptions.setState({ showsNames: true })
  await flushPromises()

  expect(listPendingNotifications(app)[0].body).toBe('Telma 40: 1 tablet')
})

it('cancels the reminders of a muted member only', async () => {
  const app = await startHeadlessApp([
    buildMedicine(),
    buildMedicineAt(['21:00'], { id: 'b', memberId: buildParent().id }),
  ])

  app.services.stores.reminderOptions.setState({ mutedMemberIds: [buildMember().id] })
  await flushPromises()

  expect(app.listReminderTimes().slice(0, 2)).toEqual(['11 21:00', '12 21:00'])
})

it('reminds of a paid booking when fasting starts', async () => {
  const app = await startHeadlessApp([], { routes: FASTING_ROUTES })

  expect(listPendingNotifications(app)).toMatchObject([
    { title: 'Fasting starts now for Asha', fireAtMs: Date.parse('2027-01-11T21:00+05:30') },
  ])
})

it('sets no fasting reminder for an unpaid booking', async () => {
  const app = await startHeadlessApp([], {
    routes: { 'GET /bookings': () => buildPage([buildBooking(FASTING_FIELDS)]) },
  })

  expect(listPendingNotifications(app)).toEqual([])
})

describe('a 20:00 dose taken at 19:40, before its schedule is edited', () => {
  async function takeDoseAndEditSchedule() {
    const app = await startHeadlessApp([buildMedicine()])
    app.setClock('11 19:40')
    await logDoses(app.services, app.listDoses(), 'taken')
    await flushPromises()
    const editedAt = '2027-01-11T19:45:00+05:30'
    const schedules = [
      buildSchedule({ effectiveUntil: editedAt }),
      buildSchedule({ id: 'schedule-2', revision: 2, dose: 2, effectiveFrom: editedAt }),
    ]

    storeMedicine(
      app.services.queryClient,
      buildMedicine({ revision: 2, schedules, recentLogs: await app.listServerLogs() }),
    )
    await flushPromises()
    return app
  }

  it('does not ring', async () => {
    const app = await takeDoseAndEditSchedule()

    expect(app.setClock('11 20:00')).toEqual([])
  })

  it('stays taken at its old quantity', async () => {
    const app = await takeDoseAndEditSchedule()

    expect(app.listDoses()).toMatchObject([{ status: 'taken', quantity: 1 }])
  })
})

it('removes the displayed notification when its dose is logged in the app', async () => {
  const app = await startHeadlessApp([buildMedicine()])
  app.setClock('11 20:00')

  await logDoses(app.services, app.listDoses(), 'taken')
  await flushPromises()

  expect(await app.notifications.listDisplayedIds()).toEqual([])
})

it('keeps the displayed notification of an unlogged dose', async () => {
  const app = await startHeadlessApp([buildMedicine()])
  const [notification] = app.setClock('11 20:00')

  await app.refetchQueries()

  expect(await app.notifications.listDisplayedIds()).toEqual([notification.id])
})

it.each([
  ['the medicine is deleted', ({ queryClient }) => removeCachedMedicines(queryClient, () => true)],
  ['the member is deleted', ({ queryClient }) => queryClient.setQueryData(MEMBERS_QUERY_KEY, [buildMember()])],
  ['the user signs out', ({ auth }) => auth.signOut()],
  ['another account signs in', ({ auth }) => auth.signIn({ token: 'other-token', userId: 'other-user' })],
])('leaves no reminder or snooze after %s', async (_, removeData) => {
  const app = await startHeadlessApp([buildMedicineAt(['10:00', '10:01'], { memberId: buildParent().id })])
  const [notification] = app.setClock('11 10:01')
  await app.center.sendResponse({ notificationId: notification.id, action: 'snooze' })

  await removeData(app.services)
  await flushPromises()

  expect(app.center.store.getState()).toEqual({ pending: [], displayed: [] })
})

it('keeps reminders when the token expires', async () => {
  const app = await startHeadlessApp([buildMedicine()])

  app.services.auth.expire()
  await app.restart()

  expect(app.listReminderTimes()).toHaveLength(14)
})

it.each(['GET /medicines', 'GET /bookings'])('cancels nothing when the cache is lost and %s fails', async route => {
  const app = await startHeadlessApp([buildMedicine()], { routes: FASTING_ROUTES })
  const expectedIds = await app.notifications.listPendingIds()
  await AsyncStorage.removeItem('kushal.queries')

  await app.restart({ [route]: () => new Response(null, { status: 503 }) })
  await app.refetchQueries()

  expect(await app.notifications.listPendingIds()).toEqual(expectedIds)
})

it('sets inexact reminders when exact alarms are denied', async () => {
  const app = await startHeadlessApp([buildMedicine()], { permissions: { exactAlarms: false } })

  expect(listPendingNotifications(app)[0].isExact).toBe(false)
})

it('makes reminders exact once exact alarms are granted', async () => {
  const permissions = { exactAlarms: false }
  const app = await startHeadlessApp([buildMedicine()], { permissions })

  permissions.exactAlarms = true
  await app.refetchQueries()

  expect(listPendingNotifications(app).filter(({ isExact }) => !isExact)).toEqual([])
})

it('keeps an inexact reminder that is late to fire', async () => {
  const app = await startHeadlessApp([buildMedicine()], { permissions: { exactAlarms: false } })
  app.services.device.clock.getNow = () => new Date('2027-01-11T20:03+05:30')

  await app.refetchQueries()

  expect(app.listReminderTimes()[0]).toBe('11 20:00')
})

it('fires every reminder under a cap of 64, with 213 doses in 14 days and 20 days without opening the app', async () => {
  const dailyTimes = Array.from({ length: 15 }, (_, index) => `10:${10 + index * 2}`)
  const threeDayCourse = buildSchedule({ times: ['21:00'], endDate: '2027-01-13' })
  const app = await startHeadlessApp([
    buildMedicineAt(dailyTimes.slice(0, 8), { id: 'a' }),
    buildMedicineAt(dailyTimes.slice(8), { id: 'b' }),
    buildMedicine({ schedules: [threeDayCourse] }),
  ])
  const pendingCounts = []

  while (app.listReminderTimes()[0] < '31') {
    pendingCounts.push(listPendingNotifications(app).length)
    const [notification] = app.setClock(app.listReminderTimes()[0])
    await app.center.sendResponse({ notificationId: notification.id, action: 'take' })
  }

  expect(await app.listServerLogs()).toHaveLength(20 * 15 + 3)
  expect(Math.max(...pendingCounts)).toBeLessThanOrEqual(64)
})
