import { addManualSamples, NEAR_ACTIVE_TIER_PHONE } from './support/health'
import { advanceClock, createAccount, signInThroughApi } from './support/server'
import { expect, test } from './support/test'

test('acceptance 10: a steps award at 490 points changes the tier from Starter to Active', async ({ app }) => {
  // The login must work on any day, not only on the one when it was seeded.
  await advanceClock({ days: -10 })
  await app.open(await signInThroughApi(NEAR_ACTIVE_TIER_PHONE))
  await app.openTab('Community')
  await expect(app.getButton(/^Starter tier 490 points/)).toBeVisible()

  await app.openTab('Health')
  await expect(app.getText('See your trends in one place')).toBeVisible()
  await app.pressButton('Connect')

  await expect(app.getText("You've reached Active")).toBeVisible()
  await app.pressButton('Keep going')
  await app.openTab('Community')
  await expect(app.getButton(/^Active tier 510 points/)).toBeVisible()
})

test('a user joins and cheers a neighbor, and the button is still filled after a restart', async ({ app, page }) => {
  await app.open(await createAccount())
  await app.openTab('Community')
  await app.pressButton('Join the community')
  await app.fillField('Display name', 'Nisha R.')
  await app.pressButton('Join')
  await expect(app.getButton('Community profile')).toBeVisible()

  await app.pressButton('Cheer Farah K.')
  await expect(app.getButton('Cheered Farah K.')).toBeVisible()
  await page.reload()

  await app.openTab('Community')
  await expect(app.getButton('Cheered Farah K.')).toBeVisible()
})

test('steps from before joining complete the weekly challenge', async ({ app }) => {
  const account = await createAccount()
  await addManualSamples(account, [{ metric: 'steps', value: 50_000, unit: 'steps' }])
  await app.open(account)
  await app.openTab('Community')
  await app.pressRadio('Challenges')

  // Earlier tests move the clock, so the next week's challenge may be listed too.
  await app.getButton('Join challenge: 50,000 steps in a week').first().click()

  await expect(app.getText('Done')).toBeVisible()
  await expect(app.getButton(/^Starter tier 120 points/)).toBeVisible()
})

test('a cheer appears on the open Community tab of its recipient', async ({ app }) => {
  const [sender, recipient] = [await createAccount(), await createAccount()]
  await sender.api.PUT('/community/profile', { body: { displayName: 'Kabir' } })
  await recipient.api.PUT('/community/profile', { body: { displayName: 'Nisha' } })
  await app.open(recipient)
  await app.openTab('Community')
  await expect(app.getButton('0 cheers this week')).toBeVisible()

  await sender.api.POST('/cheers', { body: { toUserId: recipient.userId } })

  await app.pressButton('1 cheer this week')
  await expect(app.getText('Cheered you on')).toBeVisible()
})
