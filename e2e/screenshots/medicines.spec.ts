import { openBackOffice } from '../support/backoffice'
import {
  createMedicine,
  getNotification,
  openManualEntry,
  selectMember,
  waitForScheduledReminders,
} from '../support/medicines'
import { captureScreen } from '../support/screenshots'
import { advanceClock, createAccount, FAMILY_PHONE, setClockToTomorrow, signInThroughApi } from '../support/server'
import { expect, test } from '../support/test'

test('medicines of a parent', async ({ app, page }) => {
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.openTab('Medicines')
  await selectMember(app, 'Madhav')
  await expect(app.getText(/^Order 15 tablets/)).toBeVisible()
  await captureScreen(page, 'medicines')
  await app.pressButton(/^Yesterday/)
  await expect(app.getText('Last 30 days')).toBeVisible()
  await captureScreen(page, 'medicines-history')
  await app.pressButton('Back')
  await app.pressButton(/^Mixtard/)
  await captureScreen(page, 'medicines-detail')
  await app.pressButton('Edit')
  await captureScreen(page, 'medicines-schedule')
  await app.pressButton('Back')
  await app.pressButton('Back')
  await app.pressButton('Add a medicine')
  await captureScreen(page, 'medicines-add')
})

test('first medicine and refill', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.openTab('Medicines')
  await expect(app.getText('No medicines yet')).toBeVisible()
  await captureScreen(page, 'medicines-empty')
  await openManualEntry(app)
  await app.fillField('Medicine name', 'Glycomet')
  await app.fillField(/^Strength/, '500 mg')
  await captureScreen(page, 'medicines-entry')
  await app.pressButton(/^Pharmacy for refills/)
  await captureScreen(page, 'medicines-pharmacy')
  await page.getByRole('dialog').getByRole('radio').first().click()
  await app.pressButton('Continue')
  await app.fillField('Dose at 8:00 am', '0')
  await app.pressButton('Clear all')
  await captureScreen(page, 'medicines-schedule-errors')
  await app.fillField('Dose at 8:00 am', '1')
  await app.pressButton('Every day')
  await app.fillField(/^Tablets you have/, '4')
  await app.pressButton('Save and remind me')
  await expect(app.getButton('Allow reminders')).toBeVisible()
  await captureScreen(page, 'reminders-permission')
  await app.pressButton('Allow reminders')
  await app.pressButton('Refill')
  await app.pressButton(/Order sent/)
  await captureScreen(page, 'refill-sent')
  await app.pressButton('Cancel order')
  await app.pressButton('Yes, cancel it')
  await expect(app.getText('Order cancelled')).toBeVisible()
  await captureScreen(page, 'refill-cancelled')
  await app.pressButton('Back')
  await app.pressButton(/^Glycomet.*Daily/)
  await app.pressButton('Pause')
  await expect(app.getButton('Resume')).toBeVisible()
  await captureScreen(page, 'medicines-paused')
})

test('refill queue and a ready order', async ({ app, page }) => {
  const account = await createAccount()
  for (const name of ['Telma 40', 'Pan 40']) {
    const medicine = await createMedicine(account, { name, pillsLeft: 4 })
    await account.api.POST('/refills', { body: { medicineId: medicine.id } })
  }
  await createMedicine(account, { name: 'Dolo 650', schedules: [] })
  await createMedicine(account, {
    name: 'Azithral 500',
    schedules: [
      {
        dose: 1,
        unit: 'tablet',
        times: ['21:00'],
        weekdays: [1, 3, 5],
        startDate: '2025-03-03',
        endDate: '2025-03-07',
      },
    ],
  })
  const backOffice = await openBackOffice(page, `refills?q=${account.phone}`)
  await backOffice.getByRole('button', { name: 'Accept' }).first().click()
  await expect(backOffice.getByRole('button', { name: 'Mark ready' })).toBeVisible()
  await captureScreen(backOffice, 'backoffice-refills')
  await backOffice.getByRole('button', { name: 'Mark ready' }).click()
  await expect(backOffice.getByText('Marked as ready')).toBeVisible()
  await app.open(account)
  await app.openTab('Medicines')
  await expect(app.getButton(/Ready to collect/)).toBeVisible()
  await captureScreen(page, 'medicines-orders')
  await app.pressButton(/Ready to collect/)
  await captureScreen(page, 'refill-ready')
})

test('doses and reminders', async ({ app, page }) => {
  await setClockToTomorrow('07:55')
  const account = await createAccount()
  await createMedicine(account)
  await createMedicine(account, { name: 'Glycomet', strength: '500 mg' })
  await createMedicine(account, { name: 'Atorva 10', time: '21:00' })
  await app.open(account)
  await waitForScheduledReminders(app)
  await advanceClock({ minutes: 5 })
  await getNotification(app).getByText('Your 8:00 am IST dose').hover()
  await captureScreen(page, 'reminders-banner')
  await getNotification(app).getByText('Your 8:00 am IST dose').click()
  await captureScreen(page, 'reminders-opened')
  await app.pressButton('Back')
  await app.pressButton(/^Telma 40/)
  await captureScreen(page, 'doses-sheet')
  await app.pressButton('Snooze 10 minutes')
  await app.setPhoneSettings({ isAirplaneMode: true })
  await app.pressButton('Take Glycomet 500 mg')
  await captureScreen(page, 'doses-offline')
  await app.setPhoneSettings({ isAirplaneMode: false, deniedPermissions: ['notifications', 'exactAlarms'] })
  await expect(app.getText("Reminders can't ring")).toBeVisible()
  await captureScreen(page, 'reminders-warning')
  await app.pressButton('Fix')
  await captureScreen(page, 'reminders-check-denied')
  await app.pressButton('Fix: Notifications')
  await app.pressButton('Fix: Exact alarms')
  await expect(app.getText(/^Reminders are set until/)).toBeVisible()
  await captureScreen(page, 'reminders-check')
  await app.pressButton('Send a test reminder')
  await expect(getNotification(app)).toContainText('Reminders are working')
})
