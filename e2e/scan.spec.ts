import { createAccount } from './support/server'
import { expect, test } from './support/test'

// Text recognition runs in WebAssembly, which is slow on a busy machine.
const RECOGNITION_TIMEOUT_MS = 60_000

test('acceptance 5: a photographed prescription gives two editable rows and saves nothing', async ({ app, page }) => {
  const account = await createAccount()
  const nameFields = page.getByRole('textbox', { name: 'Name' })
  await app.open(account)
  await app.pressButton('Scan')

  await app.pressButton('Take photo')

  await expect(nameFields).toHaveCount(2, { timeout: RECOGNITION_TIMEOUT_MS })
  await expect(nameFields.first()).toHaveValue('Glycomet')
  await expect(nameFields.last()).toHaveValue('Telma')
  await expect(nameFields.last()).toBeEditable()
  expect((await account.api.GET('/medicines')).data?.items).toEqual([])
})

test('confirmed rows are saved one by one with the schedules that were read', async ({ app }) => {
  const account = await createAccount()
  await app.open(account)
  await app.pressButton('Scan')
  await app.pressButton('Take photo')
  await app.getButton('Confirm Glycomet').click({ timeout: RECOGNITION_TIMEOUT_MS })
  await app.pressButton('Confirm Telma')

  await app.pressButton('Set schedule for 2 medicines')
  await app.pressButton(/^Save/)
  await expect(app.getText('2 of 2')).toBeVisible()
  await app.pressButton(/^Save/)

  await expect
    .poll(async () => (await account.api.GET('/medicines')).data?.items)
    .toMatchObject([
      { name: 'Glycomet', strength: '500 mg', schedules: [{ times: ['08:00', '21:00'], foodTiming: 'after_food' }] },
      { name: 'Telma', strength: '40', schedules: [{ times: ['08:00'], dose: 1 }] },
    ])
})

test('a tilted table from the gallery is read row by row', async ({ app, page, context }) => {
  const imagePage = await context.newPage()
  await imagePage.setViewportSize({ width: 1000, height: 500 })
  await imagePage.setContent(`<table style="width: 90%; margin: 80px auto; font: 32px/70px sans-serif; rotate: 2deg">
    <tr><td>Tab Rosuvas 10 mg</td><td>at night</td><td>90 days</td></tr>
    <tr><td>Cap Becosules</td><td>twice daily</td><td>15 days</td></tr></table>`)
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await imagePage.screenshot() }
  await imagePage.close()
  page.on('filechooser', chooser => chooser.setFiles(photo))
  await app.open(await createAccount())
  await app.pressButton('Scan')

  await app.pressButton('Choose from gallery')

  await expect(app.getText(/^(Once a day|\d+ (days|times a day))$/)).toHaveText(
    ['Once a day', '90 days', '2 times a day', '15 days'],
    { timeout: RECOGNITION_TIMEOUT_MS },
  )
})
