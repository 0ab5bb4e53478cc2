import { readFile } from 'node:fs/promises'

import { createConfirmedBooking, createPendingBooking } from './support/bookings'
import { pickPrescription, renderDocument, StaffBookingPage } from './support/fulfillment'
import { advanceClock, createAccount, setClockToTomorrow, TEST_CARD_NUMBER } from './support/server'
import { expect, test } from './support/test'

test('a prescription booking goes from upload to a shared report with no reload', async ({ app, page }) => {
  const account = await createAccount()
  const report = (await renderDocument(page, 'Report')).pdf
  await app.open(account)
  await app.openTab('Tests')
  await app.pressButton(/^Have a prescription/)
  await pickPrescription(app, /^Take a photo/, (await renderDocument(page, 'Prescription')).photo)
  await app.pressButton('Ask for the price')
  await expect(app.getText('Being priced')).toBeVisible()

  const staff = await StaffBookingPage.open(page, account.phone)
  await expect(staff.page.getByAltText('The uploaded prescription')).toHaveJSProperty('naturalWidth', 390)
  await staff.sendQuote({ fastingHours: 0 })
  await app.pressButton('Pay ₹1,049')
  await app.pressButton('Pay ₹1,049 by card')
  await app.submitCard(TEST_CARD_NUMBER)
  await app.pressButton('Track booking')

  await staff.page.reload()
  await staff.assignCollector('Ravi Pawar')
  await expect(app.getButton('Call Ravi Pawar')).toBeVisible()
  await staff.markCollected()
  await expect(app.getButton('Cancel booking')).toBeHidden()
  await staff.uploadReport(report)
  await app.pressButton('View report')
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible()

  const download = page.waitForEvent('download')
  await app.pressButton('Share report')
  expect(await readFile(await (await download).path())).toEqual(report.buffer)
})

test('an uploaded photo can be checked before booking', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.openTab('Tests')
  await app.pressButton(/^Have a prescription/)
  await pickPrescription(app, /^Take a photo/, (await renderDocument(page, 'Prescription')).photo)

  await app.pressButton(/^Prescription/)

  await expect(page.getByAltText('Photo of the prescription')).toHaveJSProperty('naturalWidth', 390)
})

test('an uploaded PDF opens from its booking', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.openTab('Tests')
  await app.pressButton(/^Have a prescription/)
  await pickPrescription(app, /^Choose a PDF/, (await renderDocument(page, 'Prescription')).pdf)
  await app.pressButton('Ask for the price')
  await expect(app.getText('Being priced')).toBeVisible()

  await app.pressButton(/^Prescription/)

  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible()
})

test('a file of the wrong type is explained and the form stays', async ({ app }) => {
  await app.open(await createAccount())
  await app.openTab('Tests')
  await app.pressButton('Add Full Body Checkup')
  await app.pressButton(/^Have a prescription/)

  await pickPrescription(app, /^Choose a PDF/, {
    name: 'notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('CBC, TSH'),
  })

  await expect(app.getText(/isn't a JPEG, PNG or PDF/)).toBeVisible()
  await expect(app.getButton('Continue to pay')).toBeEnabled()
})

test('Home catches up on a change made during airplane mode', async ({ app, page }) => {
  const account = await createAccount()
  await createConfirmedBooking(account)
  await app.open(account)
  await expect(app.getButton(/Confirmed/)).toBeVisible()
  await app.setPhoneSettings({ isAirplaneMode: true })
  await (await StaffBookingPage.open(page, account.phone)).assignCollector('Ravi Pawar')
  await expect(app.getButton(/Confirmed/)).toBeVisible()

  await app.setPhoneSettings({ isAirplaneMode: false })

  await expect(app.getButton(/Collector assigned/)).toBeVisible()
})

test('Home shows Delayed once the report is overdue', async ({ app, page }) => {
  const account = await createAccount()
  await createConfirmedBooking(account)
  await app.open(account)
  const staff = await StaffBookingPage.open(page, account.phone)
  await staff.assignCollector('Ravi Pawar')
  await staff.markCollected()
  await expect(app.getButton(/Sample collected/)).toBeVisible()

  await advanceClock({ hours: 24 })

  await expect(app.getButton(/Delayed/)).toBeVisible()
})

test('a quote whose fasting time has begun is paid after moving to a later slot', async ({ app, page }) => {
  await setClockToTomorrow('21:30')
  const account = await createAccount()
  await createPendingBooking(account, { packageIds: [], customTests: ['Serum ferritin'] })
  await (await StaffBookingPage.open(page, account.phone)).sendQuote({ fastingHours: 12 })
  await app.open(account)
  await app.pressButton(/Payment pending/)

  await app.pressButton('Pick a new slot')
  await expect(app.getRadio('10–11 am')).toBeChecked()
  await app.pressButton('Move to this slot')

  await expect(app.getButton('Pay ₹1,049')).toBeEnabled()
})

test('a quote corrected while its card page is open is paid at the new price', async ({ app, page }) => {
  const account = await createAccount()
  await createPendingBooking(account, { packageIds: [], customTests: ['Serum ferritin'] })
  const staff = await StaffBookingPage.open(page, account.phone)
  await staff.sendQuote({ fastingHours: 0 })
  await app.open(account)
  await app.pressButton(/Payment pending/)
  await app.pressButton('Pay ₹1,049')
  await app.pressButton('Pay ₹1,049 by card')
  await expect(page.getByTitle('Card page')).toBeVisible()

  await staff.correctFirstPrice('400')
  await app.pressButton('Pay ₹999 by card')
  await app.submitCard(TEST_CARD_NUMBER)

  await expect(app.getText(/^₹999 paid/)).toBeVisible()
})
