import { createPendingBooking, startCheckout, submitTestCard } from '../support/bookings'
import { pickPrescription, renderDocument, StaffBookingPage } from '../support/fulfillment'
import { captureScreen } from '../support/screenshots'
import {
  advanceClock,
  createAccount,
  FAMILY_PHONE,
  setClockToTomorrow,
  signInThroughApi,
  TEST_CARD_NUMBER,
} from '../support/server'
import { expect, test } from '../support/test'

test('from a prescription to its report', async ({ app, page }) => {
  await setClockToTomorrow('09:41')
  const account = await createAccount()
  const { photo, pdf } = await renderDocument(page, 'Prescription')
  await app.open(account)
  await app.openTab('Tests')
  await app.pressButton(/^Have a prescription/)
  await captureScreen(page, 'prescription-sheet')
  await app.setPhoneSettings({ deniedPermissions: ['camera'] })
  await app.pressButton(/^Take a photo/)
  await captureScreen(page, 'prescription-camera-denied')
  await app.pressButton('Add prescription')
  await pickPrescription(app, /^Choose from gallery/, photo)
  await app.pressButton('Type a test name')
  await app.fillField('Test name', 'Serum ferritin')
  await captureScreen(page, 'prescription-form')
  await app.pressButton(/^Prescription/)
  await expect(page.getByAltText('Photo of the prescription')).toBeAttached()
  await captureScreen(page, 'prescription-photo')
  await app.pressButton('Back')
  await app.pressButton('Ask for the price')
  await expect(app.getText('Being priced')).toBeVisible()
  await captureScreen(page, 'booking-awaiting-quote')

  const staff = await StaffBookingPage.open(page, account.phone)
  await captureScreen(staff.page, 'backoffice-booking-quote')
  await staff.sendQuote({ fastingHours: 10 })
  await expect(app.getButton('Pay ₹1,049')).toBeVisible()
  await captureScreen(page, 'booking-quoted')
  await app.pressButton('Pay ₹1,049')
  await app.pressButton('Pay ₹1,049 by card')
  await app.submitCard(TEST_CARD_NUMBER)
  await app.pressButton('Track booking')
  await staff.page.reload()
  await staff.assignCollector('Ravi Pawar')
  await captureScreen(staff.page, 'backoffice-booking-collector')
  await captureScreen(page, 'booking-collector')
  await staff.markCollected()
  await advanceClock({ hours: 49 })
  await expect(app.getText('Delayed')).toBeVisible()

  const laterStaff = await StaffBookingPage.open(page, account.phone)
  await captureScreen(laterStaff.page, 'backoffice-booking-report')
  await captureScreen(page, 'booking-delayed')
  await laterStaff.uploadReport(pdf)
  await expect(app.getButton('View report')).toBeVisible()
  await captureScreen(page, 'booking-report-ready')
})

test('a declined booking', async ({ app, page }) => {
  const account = await createAccount()
  await createPendingBooking(account, { packageIds: [], customTests: ['MRI of the knee'] })
  await app.open(account)
  await app.openTab('Tests')
  await app.pressButton('Bookings')
  await app.pressButton('Reports')
  await captureScreen(page, 'reports-empty')
  await app.pressButton('Back')
  await app.pressButton(/Being priced/)
  await (await StaffBookingPage.open(page, account.phone)).declineBooking("A scan can't be done at home.")
  await expect(app.getButton('Book again')).toBeVisible()
  await captureScreen(page, 'booking-declined')
})

test('a quote that needs a new slot and then expires', async ({ app, page }) => {
  await setClockToTomorrow('21:30')
  const account = await createAccount()
  await createPendingBooking(account, { packageIds: [], customTests: ['Serum ferritin'] })
  await (await StaffBookingPage.open(page, account.phone)).sendQuote({ fastingHours: 12 })
  await app.open(account)
  await app.pressButton(/Payment pending/)
  await captureScreen(page, 'booking-needs-new-slot')
  await advanceClock({ hours: 24 })
  await expect(app.getText('Booking expired')).toBeVisible()
  await captureScreen(page, 'booking-expired')
})

test('a corrected quote', async ({ app, page }) => {
  await setClockToTomorrow('09:41')
  const account = await createAccount()
  const booking = await createPendingBooking(account, { customTests: ['Serum ferritin'] })
  const staff = await StaffBookingPage.open(page, account.phone)
  await staff.sendQuote({ fastingHours: 0 })
  const outdatedCheckoutUrl = await startCheckout(account, booking.id)
  await app.open(account)
  await app.pressButton(/Payment pending/)
  await app.pressButton('Pay ₹2,548')
  await app.pressButton('Pay ₹2,548 by card')
  await staff.correctFirstPrice('400')
  await staff.page.getByText('Correct this quote').click()
  await captureScreen(staff.page, 'backoffice-booking-correction')
  await expect(app.getText('Our team has corrected the price')).toBeVisible()
  await captureScreen(page, 'payment-price-changed')
  await submitTestCard(outdatedCheckoutUrl)
  await advanceClock({ minutes: 1 })
  await expect(app.getText('Refund of ₹2,548')).toBeVisible()
  await captureScreen(page, 'payment-earlier-price-refund')
})

test('a booking that is never priced', async ({ app, page }) => {
  const account = await createAccount()
  await createPendingBooking(account, { packageIds: [], customTests: ['Serum ferritin'] })
  await app.open(account)
  await app.pressButton(/Being priced/)
  await advanceClock({ days: 3 })
  await expect(app.getText('Booking expired')).toBeVisible()
  await expect(app.getText(/^Tomorrow/)).toBeHidden()
  await captureScreen(page, 'booking-not-priced')
})

test('reports', async ({ app, page }) => {
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.openTab('Tests')
  await app.pressButton('Bookings')
  await app.pressButton('Reports')
  await captureScreen(page, 'reports')
  await app.pressButton(/^Vitamin D and B12/)
  await expect(page.getByRole('img', { name: 'Page 1 of 1' })).toBeVisible()
  await captureScreen(page, 'report')
  await app.pressButton('Back')
  await app.setPhoneSettings({ isAirplaneMode: true })
  await app
    .getButton(/^Diabetes Care/)
    .first()
    .click()
  await expect(app.getButton('Retry')).toBeVisible()
  await captureScreen(page, 'report-offline')
})

test('a prescription booking in Hindi on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await page.addInitScript(() =>
    localStorage.setItem('kushal.preferences', JSON.stringify({ version: 1, state: { language: 'hi' } })),
  )
  await app.open(await createAccount())
  await app.openTab('टेस्ट')
  await app.pressButton(/^डॉक्टर का पर्चा/)
  await pickPrescription(app, /^PDF चुनें/, (await renderDocument(page, 'Prescription')).pdf)
  await app.pressButton('टेस्ट का नाम लिखें')
  await app.fillField('टेस्ट का नाम', 'Anti-cyclic citrullinated peptide antibody')
  await captureScreen(page, 'prescription-form-hindi')
  await app.pressButton('कीमत पूछें')
  await expect(app.getText('कीमत तय हो रही है')).toBeVisible()
  await captureScreen(page, 'booking-awaiting-quote-hindi')
})

test('a prescription that cannot be rendered', async ({ app, page }) => {
  const truncatedPdf = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.4\n') }
  await app.open(await createAccount())
  await app.openTab('Tests')
  await app.pressButton(/^Have a prescription/)
  await pickPrescription(app, /^Choose a PDF/, truncatedPdf)
  await app.pressButton(/^Prescription/)
  await expect(app.getText("Couldn't show this file")).toBeVisible()
  await captureScreen(page, 'prescription-unreadable')
})
