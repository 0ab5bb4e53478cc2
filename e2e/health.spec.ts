import { connectHealthStore, DISCLAIMER, readPdfPages, readPdfPageSize, sharePdf } from './support/health'
import { type Account, createAccount } from './support/server'
import { expect, test } from './support/test'

/** Returns the synced step totals of the last 7 days, latest first. */
async function listDailySteps({ api, memberId }: Account) {
  const { data } = await api.GET('/health-samples', { params: { query: { memberId, metric: 'steps', limit: 7 } } })
  return data!.items.map(reading => reading.value)
}

test('acceptance 8: with health access denied, Health shows the Connect card and manual entry', async ({ app }) => {
  await app.open(await createAccount())
  await app.setPhoneSettings({ deniedPermissions: ['health'] })
  await app.openTab('Health')
  await expect(app.getText('See your trends in one place')).toBeVisible()

  await app.pressButton('Connect')

  await expect(app.getText("Access wasn't allowed")).toBeVisible()
  await expect(app.getButton('Connect')).toBeEnabled()
  await expect(app.getText(DISCLAIMER)).toBeVisible()
  await app.pressButton('Add a reading')
  await app.fillField('Number of steps', '4,200')
  await app.pressButton('Save reading')
  await expect(app.getButton('Delete 4,200 steps')).toBeVisible()
})

test('acceptance 9: 7 days of synced steps export as a PDF with the disclaimer', async ({ app }) => {
  const account = await createAccount()
  await app.open(account)
  await connectHealthStore(app)
  const steps = await listDailySteps(account)
  const mean = Math.round(steps.reduce((sum, value) => sum + value) / 7)
  const figures = [steps[0]!, mean, Math.min(...steps), Math.max(...steps)].map(value => value.toLocaleString('en-IN'))

  await app.pressButton('Export')
  await expect(app.getText('In this PDF')).toBeVisible()
  await expect(app.getText(DISCLAIMER)).toBeVisible()
  const path = await (await sharePdf(app)).path()

  const [firstPage] = readPdfPages(path)
  expect(firstPage).toContain(DISCLAIMER)
  expect(firstPage).toContain(`Steps steps ${figures.join(' ')} 7`)
  expect(readPdfPageSize(path)).toEqual({ widthMm: 210, heightMm: 297 })
})

test('a 90-day export keeps each chart on one page, and markup in a name as text', async ({ app }) => {
  await app.open(await createAccount({ name: '<b>A & B</b>' }))
  await connectHealthStore(app)
  await app.pressRadio('90 days')

  await app.pressButton('Export')
  const pages = readPdfPages(await (await sharePdf(app)).path())

  // A chart runs from its title and caption to the four dates under it.
  const chartPattern = /(Steps|\)) (Total|Average) of each day.*?( \d+ [A-Z][a-z]{2}){4}/g
  expect(pages.length).toBeGreaterThan(1)
  expect(pages.flatMap(pageText => pageText.match(chartPattern) ?? [])).toHaveLength(6)
  expect(pages[0]).toContain('<b>A & B</b>')
})

test('touching a bar shows the steps of its day', async ({ app, page }) => {
  const account = await createAccount()
  await app.open(account)
  await connectHealthStore(app)
  const [, yesterdaySteps] = await listDailySteps(account)

  await page.getByRole('img', { name: /^Steps chart/ }).click({ position: { x: 262, y: 100 } })

  await expect(page.getByText(`YesterdayShow average${yesterdaySteps!.toLocaleString('en-IN')}steps`)).toBeVisible()
})

test('a blood pressure is entered and deleted as a pair', async ({ app }) => {
  await app.open(await createAccount())
  await app.openTab('Health')
  await expect(app.getText('No readings yet')).toBeVisible()
  await app.pressRadio('Blood pressure')
  await app.pressButton('Add a reading')
  await app.fillField(/^Systolic/, '१२२')
  await app.fillField(/^Diastolic/, '80')
  await app.pressButton('Save reading')

  await app.pressButton('Delete 122/80 mmHg')
  await app.pressButton('Delete')

  await expect(app.getText('No readings yet')).toBeVisible()
})

test('a deleted synced reading stays deleted after the next sync', async ({ app, page }) => {
  const account = await createAccount()
  await app.open(account)
  await connectHealthStore(app)
  const [todaySteps, yesterdaySteps] = await listDailySteps(account)
  await app.pressRadio('Steps only')
  await app
    .getButton(`Delete ${todaySteps!.toLocaleString('en-IN')} steps`)
    .first()
    .click()
  await app.pressButton('Delete')
  await expect(app.getButton('Delete')).toBeHidden()

  const stepUpload = page.waitForResponse(response => response.request().postData()?.includes('"steps"') === true)
  await page.reload()
  await stepUpload

  expect((await listDailySteps(account))[0]).toBe(yesterdaySteps)
})
