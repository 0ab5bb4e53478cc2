import { createAccount, generatePhone, getLatestSignInCode } from './support/server'
import { expect, test } from './support/test'

test('acceptance 1: sign-in and profile setup lead to an empty Home with a Self member', async ({ app }) => {
  const phone = generatePhone()
  await app.open()

  await app.fillField('Mobile number', phone)
  await app.pressButton('Sign in')
  await expect(app.getText('Enter your code')).toBeVisible()
  await app.fillField('6-digit code', await getLatestSignInCode(phone))
  await app.fillField('Full name', 'Nisha Rao')
  await app.pressButton('Date of birth')
  await app.fillPicker('1988-06-21')
  await app.pressRadio('Female')
  await app.fillField('Pincode', '411038')
  await expect(app.getText('Home collection is available here')).toBeVisible()
  await app.pressButton('Continue')

  await expect(app.getRadio('Self')).toBeChecked()
  await expect(app.getText('No medicines yet')).toBeVisible()
  await expect(app.getText('No tests booked')).toBeVisible()
})

test('sign-out leaves nothing of the account on the phone', async ({ app, page }) => {
  await app.open(await createAccount({ name: 'Nisha Rao' }))
  await app.waitForStoredCache('Nisha Rao')

  await app.pressButton('Settings')
  await app.pressButton('Sign out')
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out', exact: true }).click()

  await expect(app.getText('Sign in with your mobile number')).toBeVisible()
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Nisha|preview\.token/)
})

test('a new family member appears in the switcher', async ({ app }) => {
  await app.open(await createAccount())

  await app.pressButton('Add a family member')
  await app.fillField('Full name', 'Suresh Rao')
  await app.pressButton('Date of birth')
  await app.fillPicker('1955-02-01')
  await app.pressRadio('Male')
  await app.pressRadio('Parent')
  await app.pressButton('Save')

  await expect(app.getRadio('Suresh')).toBeVisible()
})

test('leaving a form with typed text asks first', async ({ app }) => {
  await app.open(await createAccount())
  await app.pressButton('Add a family member')
  await app.fillField('Full name', 'Suresh Rao')

  await app.pressButton('Back')
  await app.pressButton('Leave')

  await expect(app.getRadio('Self')).toBeVisible()
})

test('deleting the selected member returns Home to Self', async ({ app }) => {
  const account = await createAccount()
  await account.api.POST('/members', {
    body: { name: 'Suresh Rao', dob: '1955-02-01', sex: 'male', relation: 'parent' },
  })
  await app.open(account)
  await app.pressRadio('Suresh')
  await app.pressButton('Family')

  await app.pressButton('Delete Suresh Rao')
  await app.pressButton('Delete')
  await app.pressButton('Back')

  await expect(app.getRadio('Self')).toBeChecked()
})

test('deleting the account returns to sign-in', async ({ app }) => {
  await app.open(await createAccount())
  await app.pressButton('Settings')

  await app.pressButton('Delete account')
  await app.pressButton('Delete everything')

  await expect(app.getText('Sign in with your mobile number')).toBeVisible()
})

test('signing out on all phones signs an open app out at once', async ({ app }) => {
  const account = await createAccount()
  await app.open(account)
  await app.waitForStoredCache('"appointments"')

  await account.api.POST('/auth/sign-out-all')

  await expect(app.getText('Sign in with your mobile number')).toBeVisible()
})
