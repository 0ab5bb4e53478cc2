import type { AppPage } from './support/AppPage'
import { openBackOffice } from './support/backoffice'
import {
  createMedicine,
  getNotification,
  getNotificationState,
  listMedicines,
  openManualEntry,
  selectMember,
  waitForScheduledReminders,
  WHEN_NEEDED_MEDICINE,
} from './support/medicines'
import { advanceClock, createAccount, getServerNow, setClockToTomorrow } from './support/server'
import { expect, test } from './support/test'

async function openScheduleEditor(app: AppPage, name: string) {
  await openManualEntry(app)
  await app.fillField('Medicine name', name)
  await app.pressButton('Continue')
}

async function saveFirstMedicine(app: AppPage) {
  await app.pressButton('Save and remind me')
  await app.pressButton('Allow reminders')
}

test('acceptance 6: a reminder fires offline, and Taken records a DoseLog', async ({ app, context }) => {
  await setClockToTomorrow('09:00')
  const account = await createAccount()
  await app.open(account)
  await openScheduleEditor(app, 'Telma 40')
  await app.pressButton('Change time, 8:00 am')
  await app.fillPicker('09:01')
  await app.fillField('Dose at 9:01 am', '1/2')
  await app.fillField(/^Tablets you have/, '20')
  await saveFirstMedicine(app)

  await context.setOffline(true)
  await expect(app.getText("You're offline")).toBeVisible()
  const { clockOffsetMs } = await app.page.evaluate(() => window.phoneSettings.getState())
  await app.setPhoneSettings({ clockOffsetMs: clockOffsetMs + 60_000 })
  await getNotification(app).getByRole('button', { name: 'Taken' }).click()

  await expect(app.getText('1 of 1 dose taken')).toBeVisible()
  expect(await listMedicines(account)).toMatchObject([{ recentLogs: [] }])
  await context.setOffline(false)
  await expect
    .poll(() => listMedicines(account))
    .toMatchObject([{ pillsLeft: 19.5, recentLogs: [{ status: 'taken' }] }])
})

test('acceptance 6: the reminder and its log survive restarts in airplane mode', async ({ app, page }) => {
  await setClockToTomorrow('09:00')
  const account = await createAccount()
  await createMedicine(account, { time: '09:01' })
  await app.open(account)
  await app.waitForStoredCache('Telma 40')
  await app.setPhoneSettings({ isAirplaneMode: true })
  await page.reload()

  await advanceClock({ minutes: 1 })
  await getNotification(app).getByRole('button', { name: 'Taken' }).click()
  await expect(app.getText('1 of 1 taken')).toBeVisible()
  await page.reload()

  await expect(app.getButton(/^Telma 40.*Saved on this phone/)).toBeVisible()
  expect(await listMedicines(account)).toMatchObject([{ recentLogs: [] }])
  await app.setPhoneSettings({ isAirplaneMode: false })
  await expect.poll(() => listMedicines(account)).toMatchObject([{ pillsLeft: 19, recentLogs: [{ status: 'taken' }] }])
})

test('acceptance 7: with 5 left, one tap on the refill prompt sends an order', async ({ app }) => {
  const account = await createAccount()
  await app.open(account)
  await openScheduleEditor(app, 'Telma 40')
  await app.fillField(/^Tablets you have/, '5')
  await saveFirstMedicine(app)
  await expect(app.getText('Telma 40: 5 tablets left')).toBeVisible()

  await app.pressButton('Refill')

  await expect(app.getText('Telma 40: Order sent')).toBeVisible()
  expect((await account.api.GET('/refills')).data?.items).toMatchObject([{ state: 'sent', qty: 30 }])
})

test("acceptance 12: a medicine added to a second member leaves Self's list unchanged", async ({ app }) => {
  const account = await createAccount()
  await createMedicine(account)
  await account.api.POST('/members', {
    body: { name: 'Vasant Rao', dob: '1955-02-01', sex: 'male', relation: 'parent' },
  })
  await app.open(account)
  await app.openTab('Medicines')
  await selectMember(app, 'Vasant')

  await openScheduleEditor(app, 'Glycomet')
  await saveFirstMedicine(app)

  await expect(app.getButton(/Daily/)).toHaveText([/^Glycomet/])
  await selectMember(app, 'Nisha')
  await expect(app.getButton(/Daily/)).toHaveText([/^Telma 40/])
})

test('an 08:00 dose fires once at 06:30 on a phone in Dubai, labeled IST', async ({ app, page }) => {
  await setClockToTomorrow('07:55')
  const account = await createAccount()
  await createMedicine(account)
  await app.open(account)
  await waitForScheduledReminders(app)

  await advanceClock({ hours: 2 })

  await expect(getNotification(app)).toContainText('Your 8:00 am IST dose')
  const localFireTimes = await page.evaluate(
    ({ displayed }) => displayed.map(({ fireAtMs }) => new Date(fireAtMs).toLocaleTimeString('en-GB')),
    await getNotificationState(app),
  )
  expect(localFireTimes).toEqual(['06:30:00'])
})

test('opening a reminder allows logging each of its doses', async ({ app }) => {
  await setClockToTomorrow('07:55')
  const account = await createAccount()
  await createMedicine(account)
  await createMedicine(account, { name: 'Pan 40' })
  await app.open(account)
  await waitForScheduledReminders(app)
  await advanceClock({ minutes: 5 })

  await getNotification(app).getByText('Your 8:00 am IST dose').click()
  await expect(app.getText('Time for medicine')).toBeVisible()
  await app.pressButton('Take Pan 40')

  await expect.poll(() => listMedicines(account)).toMatchObject([{ pillsLeft: 20 }, { pillsLeft: 19 }])
})

test('a dose logged on another phone removes its notification from this one', async ({ app }) => {
  await setClockToTomorrow('07:55')
  const account = await createAccount()
  const [schedule] = (await createMedicine(account)).schedules
  await app.open(account)
  await waitForScheduledReminders(app)
  await advanceClock({ minutes: 5 })
  await expect(getNotification(app)).toBeVisible()
  const dueAt = (await getServerNow()).startOf('hour').toISOString()

  await account.api.PUT('/dose-logs', { body: { scheduleId: schedule.id, dueAt, status: 'taken', at: dueAt } })

  await expect.poll(async () => (await getNotificationState(app)).displayed).toEqual([])
})

test("yesterday's missed dose can be corrected in History", async ({ app }) => {
  await setClockToTomorrow('07:00')
  const account = await createAccount()
  await createMedicine(account)
  await advanceClock({ days: 1 })
  await app.open(account)
  await app.openTab('Medicines')

  await app.pressButton('Yesterday, 0 of 1 taken')
  await app.pressButton(/^Telma 40.*Missed/)
  await app.pressButton('Mark as taken')

  await expect.poll(() => listMedicines(account)).toMatchObject([{ recentLogs: [{ status: 'taken' }] }])
})

test('a when-needed dose logged offline lowers the stock on screen, and later on the server', async ({ app }) => {
  const account = await createAccount()
  await createMedicine(account, WHEN_NEEDED_MEDICINE)
  await app.open(account)
  await app.openTab('Medicines')
  await app.pressButton(/^Dolo 650/)
  await app.setPhoneSettings({ isAirplaneMode: true })

  await app.pressButton('Log a dose')
  await app.fillField('Tablets taken', '1½')
  await app.pressButton('Mark as taken')

  await expect(app.getText('18½ tablets left')).toBeVisible()
  await app.setPhoneSettings({ isAirplaneMode: false })
  await expect.poll(() => listMedicines(account)).toMatchObject([{ pillsLeft: 18.5 }])
})

test('undoing a when-needed dose in History restores the stock', async ({ app }) => {
  const account = await createAccount()
  await createMedicine(account, WHEN_NEEDED_MEDICINE)
  await app.open(account)
  await app.pressButton('Log a dose of Dolo 650')
  await app.pressButton('Mark as taken')
  await expect.poll(() => listMedicines(account)).toMatchObject([{ pillsLeft: 19 }])
  await app.openTab('Medicines')
  await app.pressButton('History')

  await app.pressButton(/^Dolo 650/)
  await app.pressButton('Undo')

  await expect.poll(() => listMedicines(account)).toMatchObject([{ pillsLeft: 20 }])
})

test('deleting a medicine cancels its reminders', async ({ app }) => {
  const account = await createAccount()
  await createMedicine(account)
  await app.open(account)
  await waitForScheduledReminders(app)
  await app.openTab('Medicines')
  await app.pressButton(/^Telma 40.*Daily/)

  await app.pressButton('Delete Telma 40')
  await app.pressButton('Delete')

  await expect.poll(async () => (await getNotificationState(app)).pending).toEqual([])
})

test('a refill that staff mark as ready can be added to stock', async ({ app, page }) => {
  const account = await createAccount()
  const medicine = await createMedicine(account, { pillsLeft: 5 })
  await account.api.POST('/refills', { body: { medicineId: medicine.id } })
  const backOffice = await openBackOffice(page, `refills?q=${account.phone}`)
  await backOffice.getByRole('button', { name: 'Accept' }).click()
  await backOffice.getByRole('button', { name: 'Mark ready' }).click()
  await expect(backOffice.getByText('Marked as ready')).toBeVisible()
  await app.open(account)
  await app.openTab('Medicines')

  await app.pressButton(/Ready to collect/)
  await app.pressButton('Add to stock')
  await app.pressButton('Back')

  await expect(app.getText('35 left')).toBeVisible()
})
