import type { Page } from '@playwright/test'

import { API_URL } from './addresses'

const STAFF_EMAIL = 'staff@kushal.example'
const STAFF_PASSWORD = 'kushal-staff-password'

/** Opens `/backoffice/<path>` in a second, desktop-sized tab. A staff session lasts 12 hours of the server's clock. */
export async function openBackOffice(appPage: Page, path: string): Promise<Page> {
  const page = await appPage.context().newPage()
  await page.setViewportSize({ width: 1280, height: 860 })
  await page.goto(`${API_URL}/backoffice/sign-in?${new URLSearchParams({ next: `/backoffice/${path}` })}`)
  await page.getByLabel('Email').fill(STAFF_EMAIL)
  await page.getByLabel('Password').fill(STAFF_PASSWORD)
  await page.getByRole('button', { name: 'Sign in' }).click()
  await page.getByRole('button', { name: 'Sign out' }).waitFor()
  return page
}
