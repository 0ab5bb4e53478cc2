import type { Locator, Page } from '@playwright/test'

import type { PhoneSettings } from '../../dev/preview/phoneSettings'

type Name = string | RegExp

/** The app in the preview. Its locators skip the screens that are stacked behind the current one. */
export class AppPage {
  constructor(readonly page: Page) {}

  /** Opens the app, already signed in if `session` is given. */
  async open(session?: { token: string; userId: string }) {
    if (session) {
      await this.page.addInitScript(
        ({ token, userId }) => {
          if (window === window.top && localStorage.getItem('kushal.auth') === null) {
            localStorage.setItem('preview.token', token)
            localStorage.setItem('kushal.auth', JSON.stringify({ version: 1, state: { status: 'signedIn', userId } }))
          }
        },
        { token: session.token, userId: session.userId },
      )
    }
    await this.page.goto('/')
  }

  async setPhoneSettings(settings: Partial<PhoneSettings>) {
    await this.page.evaluate(state => window.phoneSettings.setState(state), settings)
  }

  /** Waits until the stored query cache holds `text`, so that a reload finds it. */
  async waitForStoredCache(text: string) {
    await this.page.waitForFunction(expected => localStorage.getItem('kushal.queries')?.includes(expected), text)
  }

  getText(text: Name): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true })
  }

  getRadio(name: Name): Locator {
    return this.page.getByRole('radio', { name, exact: true })
  }

  async pressButton(name: Name) {
    await this.getButton(name).click()
  }

  async pressRadio(name: Name) {
    await this.getRadio(name).click()
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name }).click()
  }

  async fillField(name: Name, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text)
  }

  /** Completes the open date or time picker with `value`, as YYYY-MM-DD or HH:mm. */
  async fillPicker(value: string) {
    const input = this.page.locator('.system-dialog input')
    await input.fill(value)
    await input.press('Enter')
  }

  async submitCard(cardNumber: string) {
    const cardPage = this.page.frameLocator('iframe[title="Card page"]')
    await cardPage.getByLabel('Card number').fill(cardNumber)
    await cardPage.getByRole('button').click()
  }
}
