import { API_URL } from './support/addresses'
import type { AppPage } from './support/AppPage'
import { createConfirmedBooking, createPendingBooking } from './support/bookings'
import { advanceClock, createAccount, setClockToTomorrow, TEST_CARD_NUMBER } from './support/server'
import { expect, test } from './support/test'

async function openBookingForm(app: AppPage) {
  await app.pressButton('Book a test')
  await app.pressButton(/^Full Body Checkup Sahyog/)
  await app.pressButton('Book')
}

async function openCardPage(app: AppPage) {
  await app.pressButton(/Payment pending/)
  await app.pressButton('Pay ₹1,499')
  await app.pressButton('Pay ₹1,499 by card')
}

test('acceptance 2: a slot 1 hour ahead is rejected with the 3-hour message', async ({ app }) => {
  await setClockToTomorrow('07:00')
  await app.open(await createAccount())
  await openBookingForm(app)

  await app.pressRadio('Today')
  await app.pressRadio('8–9 am')

  await expect(app.getText('Pick a slot at least 3 hours from now')).toBeVisible()
  await expect(app.getButton('Continue to pay')).toBeDisabled()
})

test('acceptance 3: paying with the test card confirms the booking and shows it on Home', async ({ app }) => {
  const account = await createAccount()
  await createPendingBooking(account)
  await app.open(account)
  await openCardPage(app)

  await app.submitCard(TEST_CARD_NUMBER)
  await app.pressButton('Track booking')
  await app.pressButton('Back')

  await expect(app.getButton(/Full Body Checkup.*Confirmed/)).toBeVisible()
})

test('acceptance 4: cancelling a confirmed booking shows its refund as initiated', async ({ app }) => {
  const account = await createAccount()
  await createConfirmedBooking(account)
  await app.open(account)
  await app.pressButton(/Confirmed/)

  await app.pressButton('Cancel booking')
  await app.pressButton('Yes, cancel it')

  await expect(app.getText('Booking cancelled')).toBeVisible()
  await expect(app.getText('Refund initiated')).toBeVisible()
})

test('a returning user gets from Home to the card page in at most 5 taps', async ({ app, page }) => {
  let tapCount = 0
  await app.open(await createAccount())
  await page.exposeFunction('countTap', () => (tapCount += 1))
  await page.evaluate(() => addEventListener('pointerdown', () => window.countTap(), true))

  await openBookingForm(app)
  await app.pressButton('Continue to pay')
  await app.pressButton('Pay ₹1,499 by card')

  await expect(page.getByTitle('Card page')).toBeVisible()
  expect(tapCount).toBe(5)
})

test('a booking can be paid after a declined card', async ({ app }) => {
  const account = await createAccount()
  await createPendingBooking(account)
  await app.open(account)
  await openCardPage(app)
  await app.submitCard('4000 0000 0000 0002')
  await expect(app.getText('Your card was declined')).toBeVisible()

  await app.pressButton('Pay ₹1,499 by card')
  await app.submitCard(TEST_CARD_NUMBER)

  await expect(app.getText("You're booked")).toBeVisible()
})

test('retrying after a lost response creates one booking', async ({ app, page }) => {
  const account = await createAccount()
  await app.open(account)
  await openBookingForm(app)
  await page.route(`${API_URL}/bookings`, route => route.fetch().then(() => route.abort()), { times: 1 })

  await app.pressButton('Continue to pay')
  await app.pressButton('Retry')

  await expect(app.getButton('Pay ₹1,499 by card')).toBeVisible()
  expect((await account.api.GET('/bookings')).data?.items).toHaveLength(1)
})

test('an unpaid booking is listed as expired after 30 minutes', async ({ app }) => {
  const account = await createAccount()
  await createPendingBooking(account)
  await advanceClock({ minutes: 31 })
  await app.open(account)

  await app.pressButton('All bookings')
  await app.pressRadio('Past')

  await expect(app.getText('Expired')).toBeVisible()
})

test('an address added while booking is selected', async ({ app }) => {
  await app.open(await createAccount())
  await openBookingForm(app)

  await app.pressButton('Change address')
  await app.pressButton('Add an address')
  await app.fillField('Flat, building, street and area', '2 Hill Road')
  await app.fillField('Pincode', '400 050')
  await app.fillField('Save as', 'Office')
  await app.pressButton('Save address')

  await expect(app.getText('2 Hill Road, 400050')).toBeVisible()
})

test('a confirmed booking can be moved to another slot', async ({ app }) => {
  const account = await createAccount()
  await createConfirmedBooking(account)
  await app.open(account)
  await app.pressButton(/Confirmed/)

  await app.pressButton('Reschedule')
  await app.pressRadio('Tomorrow')
  await app.pressRadio('10–11 am')
  await app.pressButton('Move to this slot')

  await expect(app.getText('Tomorrow, 10–11 am').first()).toBeVisible()
})

test('a cold start offline shows the cached catalog with booking disabled', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.openTab('Tests')
  await app.waitForStoredCache('Diabetes Care')

  await app.setPhoneSettings({ isAirplaneMode: true })
  await page.reload()
  await app.openTab('Tests')
  await app.pressButton(/^Diabetes Care/)

  await expect(app.getText("You're offline")).toBeVisible()
  await expect(app.getButton('Book')).toBeDisabled()
})

test('scrolling the catalog loads the next page', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.openTab('Tests')
  await app.getText('Diabetes Care').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 600)
    await expect(app.getText('Pre-Surgery Profile')).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [0] })
})
