import type { AppPage } from './AppPage'
import { expect } from './test'

export async function openFirstDoctor(app: AppPage) {
  await app
    .getButton(/^Book Dr/)
    .first()
    .click()
}

export async function openFirstChemist(app: AppPage) {
  await app.pressRadio('Chemists')
  await app
    .getButton(/^View /)
    .first()
    .click()
}

export async function selectFirstSlot(app: AppPage) {
  await app
    .getRadio(/^\d+:\d\d [ap]m$/)
    .first()
    .click()
}

export async function requestFirstSlot(app: AppPage) {
  await selectFirstSlot(app)
  await app.pressButton(/^Request /)
  await expect(app.getText('Requested')).toBeVisible()
}
