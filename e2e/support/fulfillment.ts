import { expect, type Page } from '@playwright/test'

import type { AppPage } from './AppPage'
import { openBackOffice } from './backoffice'

/** Renders a one-page document with `heading`, as a photo and as a PDF. */
export async function renderDocument(appPage: Page, heading: string) {
  const page = await appPage.context().newPage()
  await page.setContent(`<h1>${heading}</h1><p>Nisha Rao</p><ul><li>Serum ferritin</li><li>Lipid profile</li></ul>`)
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.locator('html').screenshot() }
  const pdf = { name: 'document.pdf', mimeType: 'application/pdf', buffer: await page.pdf() }
  await page.close()
  return { photo, pdf }
}

type UploadedFile = Awaited<ReturnType<typeof renderDocument>>['pdf']

/** Presses a row of the open prescription sheet, and answers the picker with `file`. */
export async function pickPrescription(app: AppPage, sourceName: RegExp, file: UploadedFile) {
  const fileChooser = app.page.waitForEvent('filechooser')
  await app.pressButton(sourceName)
  await (await fileChooser).setFiles(file)
}

/** A booking's page in the back office. */
export class StaffBookingPage {
  constructor(readonly page: Page) {}

  /** Opens the only booking of the account with `phone` in a second tab. */
  static async open(appPage: Page, phone: string) {
    const page = await openBackOffice(appPage, `bookings?q=${phone}`)
    await page.getByRole('link', { name: /^K-/ }).click()
    return new StaffBookingPage(page)
  }

  private async submitForm(buttonName: string, expectedConfirmation: string) {
    await this.page.locator('form, [role="dialog"]').getByRole('button', { name: buttonName }).click()
    await expect(this.page.getByRole('status')).toContainText(expectedConfirmation)
  }

  async sendQuote({ fastingHours }: { fastingHours: number }) {
    const fields = { 'Test 1': 'Serum ferritin', 'Price 1': '450', 'Test 2': 'Lipid profile', 'Price 2': 'Rs. 599/-' }
    for (const [label, value] of Object.entries({ ...fields, 'Fasting hours': String(fastingHours) })) {
      await this.page.getByLabel(label, { exact: true }).fill(value)
    }
    await this.submitForm('Send quote', 'Quoted ₹1,049')
  }

  async correctFirstPrice(price: string) {
    await this.page.getByText('Correct this quote').click()
    await this.page.getByLabel('Price 1', { exact: true }).fill(price)
    await this.submitForm('Send correction', 'Quote corrected')
  }

  async declineBooking(reason: string) {
    await this.page.getByText('Decline this booking').click()
    await this.page.getByLabel('Reason').fill(reason)
    await this.submitForm('Decline booking', 'Declined')
  }

  async assignCollector(name: string) {
    await this.page.getByLabel("Collector's name").fill(name)
    await this.page.getByLabel("Collector's phone").fill('98220 55555')
    await this.submitForm('Assign collector', `Assigned to ${name}`)
  }

  async markCollected() {
    await this.page.getByRole('button', { name: 'Mark as collected' }).click()
    await this.submitForm('Mark as collected', 'Marked as collected')
  }

  async uploadReport(file: UploadedFile) {
    await this.page.getByLabel('Report PDF').setInputFiles(file)
    await this.submitForm('Send report', 'Report uploaded')
  }
}
