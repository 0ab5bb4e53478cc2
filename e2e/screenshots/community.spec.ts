import { API_URL } from '../support/addresses'
import { NEAR_ACTIVE_TIER_PHONE } from '../support/health'
import { captureScreen } from '../support/screenshots'
import { createAccount, FAMILY_PHONE, signInThroughApi } from '../support/server'
import { expect, test } from '../support/test'

test('community of a joined user', async ({ app, page }) => {
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.openTab('Community')
  await app.pressButton('Cheer Farah K.')
  await expect(app.getButton('Cheered Farah K.')).toBeEnabled()
  await captureScreen(page, 'community')
  await app.pressRadio('Challenges')
  await captureScreen(page, 'community-challenges')
  await app.pressRadio('Feed')
  await captureScreen(page, 'community-feed')
  await app.pressButton(/ tier /)
  await captureScreen(page, 'community-points')
  await app.pressButton('Back')
  await app.pressButton(/this week$/)
  await captureScreen(page, 'community-cheers')
  await app.pressButton('Back')
  await app.pressButton('Community profile')
  await app.pressButton('Leave the community')
  await captureScreen(page, 'community-leave')
})

test('community of a new user in an empty neighborhood', async ({ app, page }) => {
  await app.open(await createAccount({ pincode: '411061' }))
  await app.openTab('Community')
  await expect(app.getText("You're the first one here")).toBeVisible()
  await captureScreen(page, 'community-not-joined')
  await app.pressButton('Join the community')
  await captureScreen(page, 'community-join')
  await app.pressButton('Join')
  await app.pressButton('0 cheers this week')
  await captureScreen(page, 'community-cheers-empty')
  await app.pressButton('Back')
  await app.pressButton(/ tier /)
  await expect(app.getText('No points yet')).toBeVisible()
  await captureScreen(page, 'community-points-empty')
})

test('community with nothing to show, then offline', async ({ app, page }) => {
  for (const path of ['challenges', 'community/feed']) {
    await page.route(`${API_URL}/${path}`, route => route.fulfill({ json: { items: [], nextCursor: null } }))
  }
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.openTab('Community')
  await app.pressRadio('Challenges')
  await captureScreen(page, 'community-challenges-empty')
  await app.pressRadio('Feed')
  await captureScreen(page, 'community-feed-empty')
  await app.setPhoneSettings({ isAirplaneMode: true })
  await app.pressRadio('Leaderboard')
  await captureScreen(page, 'community-offline')
})

test('tier celebration', async ({ app, page }) => {
  await app.open(await signInThroughApi(NEAR_ACTIVE_TIER_PHONE))
  await app.openTab('Health')
  await expect(app.getText('No readings yet')).toBeVisible()
  await app.pressButton('Add a reading')
  await app.fillField('Number of steps', '8000')
  await app.pressButton('Save reading')
  await expect(app.getText(/^510 points/)).toBeVisible()
  await captureScreen(page, 'community-celebration')
})

test('health and community in Hindi at 320 dp', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 844 })
  await app.open(await signInThroughApi(FAMILY_PHONE))
  await app.pressButton('Settings')
  await app.pressButton(/^Language/)
  await app.pressRadio('हिन्दी')
  await page.reload()
  await app.openTab('समुदाय')
  await captureScreen(page, 'community-narrow-hindi')
  await app.pressRadio('हलचल')
  await captureScreen(page, 'community-feed-narrow-hindi')
  await app.openTab('सेहत')
  await captureScreen(page, 'health-narrow-hindi')
})
