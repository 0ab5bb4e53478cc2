import { execFileSync } from 'node:child_process'

import type { Schemas } from '@/shared/api'

import type { HealthStoreMode } from '../../dev/preview/healthStoreSettings'
import type { AppPage } from './AppPage'
import { type Account, getServerNow } from './server'
import { expect } from './test'

/** The sample account that the development server returns to 490 points at each sign-in. */
export const NEAR_ACTIVE_TIER_PHONE = '9876500490'
export const DISCLAIMER = 'For information only. Kushal gives no medical advice, diagnosis or treatment.'

export async function setHealthStoreMode(app: AppPage, mode: HealthStoreMode) {
  await app.page.evaluate(state => window.healthStoreSettings.setState(state), { mode })
}

export async function connectHealthStore(app: AppPage) {
  await app.openTab('Health')
  await expect(app.getText('See your trends in one place')).toBeVisible()
  await app.pressButton('Connect')
  await expect(app.getText(/^Synced \d/)).toBeVisible({ timeout: 45_000 })
}

export async function addManualSamples(
  { api, memberId }: Account,
  samples: Pick<Schemas['HealthSampleInput'], 'metric' | 'value' | 'unit'>[],
) {
  const at = (await getServerNow()).toISOString()
  await api.POST('/health-samples', {
    body: { memberId, samples: samples.map(sample => ({ ...sample, at, source: 'manual' })) },
  })
}

/** Presses Share PDF, and returns the download that stands in for the share sheet. */
export async function sharePdf(app: AppPage) {
  const download = app.page.waitForEvent('download', { timeout: 45_000 })
  await app.pressButton('Share PDF')
  return download
}

/** Returns the text of each page, with runs of whitespace collapsed. It needs poppler-utils. */
export function readPdfPages(path: string) {
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' })
  return text
    .split('\f')
    .slice(0, -1)
    .map(pageText => pageText.replace(/\s+/g, ' '))
}

export function readPdfPageSize(path: string) {
  const layout = execFileSync('pdftotext', ['-bbox', path, '-'], { encoding: 'utf8' })
  const [, ...sizeInPoints] = /<page width="(.+?)" height="(.+?)"/.exec(layout)!
  const [widthMm, heightMm] = sizeInPoints.map(points => Math.round((Number(points) / 72) * 25.4))
  return { widthMm, heightMm }
}
