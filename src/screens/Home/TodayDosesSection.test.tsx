import { screen } from '@testing-library/react-native'

import { buildDoseLog, buildMedicine, buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { buildRefusal } from '../../../dev/fixture-server/createFixtureApp'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { createTestNotifications } from '../../../test/device/notification'
import { pressButton, renderTab } from '../../../test/renderScreen'

const UNAVAILABLE_LOG_ROUTES = { 'PUT /dose-logs': () => new Response(null, { status: 503 }) }

function renderDueDose({ routes = {}, permissions = {}, ...medicineFields } = {}) {
  const medicine = buildMedicine({ schedules: [buildSchedule({ times: ['08:30'] })], ...medicineFields })
  return renderTab('Home', {
    routes: { ...createMedicineRoutes([medicine]), ...routes },
    device: { notifications: createTestNotifications(permissions).notifications },
  })
}

it('takes a due dose with one tap', async () => {
  await renderDueDose()

  await pressButton('Take Telma 40')

  expect(await screen.findByText('1 of 1 taken')).toBeOnTheScreen()
})

it('makes a dose due again on Undo', async () => {
  await renderDueDose()
  await pressButton('Take Telma 40')

  await pressButton('Undo Telma 40')

  expect(await screen.findByText('Due now')).toBeOnTheScreen()
})

it('shows when a snoozed dose rings again', async () => {
  await renderDueDose()
  await pressButton(/^Telma 40/)

  await pressButton('Snooze 10 minutes')

  expect(await screen.findByText('Snoozed until 9:10 am')).toBeOnTheScreen()
})

it("names the day of last night's dose after midnight", async () => {
  const recentLogs = [buildDoseLog({ dueAt: '2027-01-11T23:30:00+05:30' })]
  const medicine = buildMedicine({ schedules: [buildSchedule({ times: ['23:30'] })], recentLogs })

  await renderTab('Home', {
    routes: createMedicineRoutes([medicine]),
    device: { clock: { getNow: () => new Date('2027-01-12T00:15+05:30') } },
  })

  expect(await screen.findByText('Yesterday, 11:30 pm · 1 tablet')).toBeOnTheScreen()
})

it('flags a dose that is due for another member', async () => {
  await renderDueDose({ memberId: 'member-parent' })

  expect(await screen.findByText('1 due')).toBeOnTheScreen()
})

it("flags another member's misses of today only", async () => {
  const schedules = [buildSchedule({ times: ['06:30'], startDate: '2027-01-08' })]

  await renderTab('Home', { routes: createMedicineRoutes([buildMedicine({ memberId: 'member-parent', schedules })]) })

  expect(await screen.findByText('1 missed')).toBeOnTheScreen()
})

it("leaves a when-needed dose out of the day's count", async () => {
  const recentLogs = [buildDoseLog({ medicineId: 'medicine-2', scheduleId: null })]
  const medicines = [buildMedicine(), buildMedicine({ id: 'medicine-2', schedules: [], recentLogs })]

  await renderTab('Home', { routes: createMedicineRoutes(medicines) })

  expect(await screen.findByText('0 of 1 taken')).toBeOnTheScreen()
})

it('prompts a refill when stock is low', async () => {
  await renderTab('Home', { routes: createMedicineRoutes([buildMedicine({ pillsLeft: 5 })]) })

  expect(await screen.findByText('Telma 40: 5 tablets left')).toBeOnTheScreen()
})

it('prompts a refill as soon as an unsent dose leaves 5', async () => {
  await renderDueDose({ pillsLeft: 6, routes: UNAVAILABLE_LOG_ROUTES })

  await pressButton('Take Telma 40')

  expect(await screen.findByText('Telma 40: 5 tablets left')).toBeOnTheScreen()
})

it('shows a log that the server refused', async () => {
  await renderDueDose({ routes: { 'PUT /dose-logs': () => buildRefusal(422, 'dose_not_scheduled', 'No such dose.') } })

  await pressButton('Take Telma 40')

  expect(await screen.findByRole('alert')).toHaveTextContent(/Not saved: Telma 40.*No such dose/)
})

it('warns about unsent doses at sign-out', async () => {
  await renderDueDose({ routes: UNAVAILABLE_LOG_ROUTES })
  await pressButton('Take Telma 40')

  await pressButton('Settings')
  await pressButton('Sign out')

  expect(await screen.findByText('1 dose is saved only on this phone')).toBeOnTheScreen()
})

it('warns when notifications are denied', async () => {
  await renderDueDose({ permissions: { notifications: false } })

  expect(await screen.findByText("Reminders can't ring")).toBeOnTheScreen()
})

it('leads from the exact alarm warning to its settings page', async () => {
  const { device } = await renderDueDose({ permissions: { exactAlarms: false } })

  await pressButton('Fix')
  await pressButton('Fix: Exact alarms')

  expect(device.notifications.openSettings).toHaveBeenCalledWith('exactAlarms')
})
