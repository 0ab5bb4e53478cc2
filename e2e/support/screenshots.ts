import AxeBuilder from '@axe-core/playwright'
import { expect, type Page } from '@playwright/test'

const SERIOUS_IMPACTS = ['serious', 'critical']
const SCREENSHOT_OPTIONS = { style: '.banner.sms { display: none }', animations: 'disabled' } as const

async function waitForStableFrame(page: Page) {
  let previousFrame: Buffer = Buffer.alloc(0)
  await expect
    .poll(
      async () => {
        const frame = await page.screenshot(SCREENSHOT_OPTIONS)
        const isStable = frame.equals(previousFrame)
        previousFrame = frame
        return isStable
      },
      { intervals: [100] },
    )
    .toBe(true)
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze()
  return violations
    .filter(violation => SERIOUS_IMPACTS.includes(violation.impact ?? ''))
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html} ${node.failureSummary}`))
}

/** Saves the current screen to screenshots/ in both themes, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme })
    await waitForStableFrame(page)
    await page.screenshot({ ...SCREENSHOT_OPTIONS, path: `screenshots/${colorScheme}/${name}.png` })
    expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([])
  }
}
