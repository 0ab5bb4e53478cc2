import AsyncStorage from '@react-native-async-storage/async-storage'
import fc from 'fast-check'

import { logDoses } from '@/entities/medicine'
import { MEMBERS_QUERY_KEY } from '@/entities/member'

import { buildMember, buildParent } from '../../../dev/fixture-server/builders/account'
import { buildMedicine, buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { buildRefusal } from '../../../dev/fixture-server/createFixtureApp'
import { flushPromises, startHeadlessApp } from '../../../test/startHeadlessApp'

const SECOND_MEDICINE = buildMedicine({ id: 'medicine-2', schedules: [buildSchedule({ id: 'schedule-2' })] })
const LATE_NIGHT_MEDICINE = buildMedicine({ schedules: [buildSchedule({ times: ['23:30'] })] })

/** Makes every request fail, and returns the function that restores the network. */
function disconnectNetwork() {
  const connectedFetch = globalThis.fetch
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'))
  return () => {
    globalThis.fetch = connectedFetch
  }
}

function respondAt(app, dayAndTime, action) {
  app.setClock(dayAndTime)
  return app.center.sendResponse({ notificationId: app.center.store.getState().displayed[0].id, action })
}

function listStatuses(app, date) {
  return app.listDoses(date).map(dose => dose.status)
}

describe('the notification handler, with no React tree', () => {
  it.each([
    ['take', 'taken'],
    ['skip', 'skipped'],
  ])('sends a %s that arrives before the stores are restored', async (action, status) => {
    const app = await startHeadlessApp([buildMedicine()])

    await Promise.all([app.restart(), respondAt(app, '11 20:00', action)])

    expect(await app.listServerLogs()).toMatchObject([{ status, dueAt: '2027-01-11T14:30:00.000Z' }])
  })

  it('logs a 23:30 dose taken at 00:15 for the earlier day', async () => {
    const app = await startHeadlessApp([LATE_NIGHT_MEDICINE])

    await respondAt(app, '12 00:15', 'take')

    expect(listStatuses(app, '2027-01-11')).toEqual(['taken'])
  })

  it('still reminds the next night after a 23:30 dose is taken at 00:15', async () => {
    const app = await startHeadlessApp([LATE_NIGHT_MEDICINE])

    await respondAt(app, '12 00:15', 'take')

    expect(app.listReminderTimes()[0]).toBe('12 23:30')
  })

  it('applies Taken to the dose of its own notification, not the nearest one', async () => {
    const app = await startHeadlessApp([
      buildMedicine({ schedules: [buildSchedule({ times: ['08:00', '11:00'], startDate: '2027-01-12' })] }),
    ])

    await respondAt(app, '12 09:50', 'take')

    expect(listStatuses(app, '2027-01-12')).toEqual(['taken', 'upcoming'])
  })

  it('leaves a logged dose of the same minute unchanged', async () => {
    const app = await startHeadlessApp([buildMedicine(), SECOND_MEDICINE])
    await logDoses(app.services, app.listDoses().slice(0, 1), 'skipped')

    await respondAt(app, '11 20:00', 'take')

    expect(listStatuses(app)).toEqual(['skipped', 'taken'])
  })

  it('rings again 10 minutes after an offline Snooze', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    disconnectNetwork()

    await respondAt(app, '11 20:02', 'snooze')

    expect(app.listReminderTimes()[0]).toBe('11 20:12')
  })

  it('keeps a snooze across a restart', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    await respondAt(app, '11 20:00', 'snooze')

    await app.restart()

    expect(app.listReminderTimes()[0]).toBe('11 20:10')
  })

  it('removes the snooze of a dose that is then logged', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    await respondAt(app, '11 20:00', 'snooze')

    await logDoses(app.services, app.listDoses(), 'taken')
    await flushPromises()

    expect(app.listReminderTimes()[0]).toBe('12 20:00')
  })

  it('does not let Snooze postpone a miss', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    await respondAt(app, '11 21:55', 'snooze')

    app.setClock('11 22:00')

    expect(listStatuses(app)).toEqual(['missed'])
  })

  it('keeps an offline Taken that arrives after the query cache was discarded', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    await AsyncStorage.removeItem('kushal.queries')
    await app.restart()
    disconnectNetwork()
    await respondAt(app, '11 20:00', 'take')

    await app.restart()
    await app.refetchQueries()

    expect(await app.listServerLogs()).toMatchObject([{ status: 'taken' }])
  })

  it('picks up a medicine that another phone paused', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    await app.services.api.POST('/medicines/medicine-1/pause')

    await respondAt(app, '11 20:00', 'snooze')

    expect(app.listReminderTimes()).toEqual([])
  })
})

describe('the outbox', () => {
  it('sends an offline log after a restart', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    disconnectNetwork()
    await respondAt(app, '11 20:00', 'take')

    await app.restart()

    expect(await app.listServerLogs()).toMatchObject([{ status: 'taken' }])
  })

  it('sends an entry that version 1 stored', async () => {
    const log = { scheduleId: 'schedule-1', dueAt: '2027-01-11T14:30:00Z', status: 'taken', at: '2027-01-11T03:00:00Z' }
    const entry = {
      doseKey: `medicine-1/${Date.parse(log.dueAt)}`,
      memberId: 'member-self',
      medicineId: 'medicine-1',
      medicineTitle: 'Telma 40',
      log,
      state: 'unsent',
    }
    await AsyncStorage.setItem('kushal.doseOutbox', JSON.stringify({ version: 1, state: { entries: [entry] } }))

    const app = await startHeadlessApp([buildMedicine()])

    expect(await app.listServerLogs()).toMatchObject([log])
  })

  it('retries on a timer when the network recovers unnoticed', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    const reconnectNetwork = disconnectNetwork()
    await respondAt(app, '11 20:00', 'take')

    reconnectNetwork()
    await jest.advanceTimersByTimeAsync(20_000)

    expect(app.listOutboxStates()).toEqual(['sent'])
  })

  it('sends the entries that follow a refused one', async () => {
    const app = await startHeadlessApp([buildMedicine(), SECOND_MEDICINE])
    await app.services.api.DELETE('/medicines/medicine-1')

    await respondAt(app, '11 20:00', 'take')

    expect(app.listOutboxStates()).toEqual(['refused', 'sent'])
  })

  it('keeps an entry unsent when the token has expired', async () => {
    const routes = { 'PUT /dose-logs': () => buildRefusal(401, 'token_expired', '') }
    const app = await startHeadlessApp([buildMedicine()], { routes })

    await respondAt(app, '11 20:00', 'take')

    expect(app.listOutboxStates()).toEqual(['unsent'])
  })

  it('drops the entries of a deleted member', async () => {
    const app = await startHeadlessApp([buildMedicine({ memberId: buildParent().id }), SECOND_MEDICINE])
    const { queryClient, stores } = app.services
    disconnectNetwork()
    await logDoses(app.services, app.listDoses(), 'taken')

    queryClient.setQueryData(MEMBERS_QUERY_KEY, [buildMember()])

    expect(stores.doseOutbox.getState().entries).toMatchObject([{ medicineId: SECOND_MEDICINE.id }])
  })

  it('does not revive a sent when-needed dose that another phone undid', async () => {
    const medicine = buildMedicine({ schedules: [] })
    const app = await startHeadlessApp([medicine])
    const dueAt = '2027-01-11T08:00:00+05:30'
    await logDoses(app.services, [{ medicine, scheduleId: null, dueAtMs: Date.parse(dueAt), quantity: 1 }], 'taken')
    await flushPromises()

    await app.services.api.PUT('/unscheduled-dose-logs', {
      body: { medicineId: medicine.id, dueAt, dose: 1, status: 'undone', at: '2027-01-11T09:05:00+05:30' },
    })
    await app.refetchQueries()

    expect(app.listDoses()).toEqual([])
  })

  it('applies a correction made after the clock was set back', async () => {
    const app = await startHeadlessApp([buildMedicine()])
    await respondAt(app, '11 20:30', 'take')
    disconnectNetwork()

    app.setClock('11 20:10')
    await logDoses(app.services, app.listDoses(), 'skipped')

    expect(listStatuses(app)).toEqual(['skipped'])
  })

  it('ends with the last action on both phone and server, for any actions and outages', async () => {
    const stepArbitrary = fc.record({
      doseIndex: fc.nat(1),
      status: fc.constantFrom('taken', 'skipped', 'undone'),
      isOffline: fc.boolean(),
      waitsForFlush: fc.boolean(),
    })
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 1 }), async steps => {
      jest.clearAllTimers()
      await AsyncStorage.clear()
      const app = await startHeadlessApp([buildMedicine({ schedules: [buildSchedule({ times: ['10:00', '20:00'] })] })])
      const expectedStatuses = ['upcoming', 'upcoming']

      for (const { doseIndex, status, isOffline, waitsForFlush } of steps) {
        const reconnectNetwork = isOffline ? disconnectNetwork() : undefined
        await logDoses(app.services, [app.listDoses()[doseIndex]], status)
        if (waitsForFlush) await flushPromises()
        reconnectNetwork?.()
        expectedStatuses[doseIndex] = status === 'undone' ? 'upcoming' : status
      }
      expect(listStatuses(app)).toEqual(expectedStatuses)

      await jest.advanceTimersByTimeAsync(20_000)
      app.services.stores.doseOutbox.setState({ entries: [] })
      await app.refetchQueries()
      expect(listStatuses(app)).toEqual(expectedStatuses)
    })

    await fc.assert(property, { seed: 20270111, numRuns: 40 })
  })
})
