import { expect, test as baseTest } from '@playwright/test'
import moment from 'moment'

import { AppPage } from './AppPage'
import { setServerNow } from './server'

// Chromium logs each failed request, and libraries log what they do differently in a browser.
const IGNORED_CONSOLE_PATTERN =
  /Failed to load resource|WebSocket connection|props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver/

export { expect }

export const test = baseTest.extend<{ app: AppPage }>({
  /** The app at real time. The test fails if the app logs an error or a warning. */
  app: async ({ page }, runTest) => {
    const problems: string[] = []
    page.on('pageerror', error => problems.push(error.stack ?? error.message))
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type()) && !IGNORED_CONSOLE_PATTERN.test(message.text())) {
        problems.push(message.text())
      }
    })
    await setServerNow(moment())

    await runTest(new AppPage(page))

    expect(problems).toEqual([])
  },
})
