import { randomInt } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { test } from '@playwright/test'
import moment from 'moment'
import createClient from 'openapi-fetch'

import type { ApiPaths } from '@/shared/api'

import { API_URL } from './addresses'

export const FAMILY_PHONE = '9876543210'
export const TEST_CARD_NUMBER = '4111 1111 1111 1111'

export type Account = Awaited<ReturnType<typeof createAccount>>

async function fetchOrThrow(request: Request | string, init?: RequestInit) {
  const response = await fetch(request, init)
  if (!response.ok) {
    throw new Error(`${response.url} answered status=${response.status}: ${await response.text()}`)
  }
  return response
}

export async function getServerNow() {
  const { now } = await (await fetchOrThrow(`${API_URL}/dev/clock`)).json()
  return moment.utc(now).utcOffset('+05:30')
}

/** Sets the server's clock and runs its jobs. An open preview adopts the new time within a second. */
export async function setServerNow(now: moment.Moment) {
  await fetchOrThrow(`${API_URL}/dev/clock`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ now }),
  })
}

export async function advanceClock(duration: moment.DurationInputObject) {
  await setServerNow((await getServerNow()).add(duration))
}

/** Sets the clock to `clockTime` (HH:mm, IST) tomorrow, so that a test does not depend on when it runs. */
export async function setClockToTomorrow(clockTime: string) {
  await setServerNow((await getServerNow()).add(1, 'day').startOf('day').add(moment.duration(clockTime)))
}

async function listSmsTexts(phone: string): Promise<string[]> {
  const { items } = await (await fetchOrThrow(`${API_URL}/dev/sms?phone=${phone}`)).json()
  return items.map(sms => sms.text)
}

export async function getLatestSignInCode(phone: string) {
  const texts = await listSmsTexts(phone)
  return texts.find(text => /^\d{6} /.test(text))?.slice(0, 6) ?? ''
}

export function generatePhone() {
  return `982${String(randomInt(10_000_000)).padStart(7, '0')}`
}

async function requestCredentials(phone: string) {
  const api = createClient<ApiPaths>({ baseUrl: API_URL, fetch: fetchOrThrow })
  await api.POST('/auth/code', { body: { phone } })
  const { data } = await api.POST('/auth/verify', { body: { phone, code: await getLatestSignInCode(phone) } })
  return data!
}

/** Signs in once per run: a number gets five codes an hour, and Playwright restarts its worker after a failure. */
async function getCredentials(phone: string): ReturnType<typeof requestCredentials> {
  const cachePath = join(test.info().project.outputDir, `credentials-${phone}.json`)
  if (!existsSync(cachePath)) {
    mkdirSync(dirname(cachePath), { recursive: true })
    writeFileSync(cachePath, JSON.stringify(await requestCredentials(phone)))
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'))
}

/** Signs in to a sample account, such as FAMILY_PHONE. A test that changes data uses createAccount. */
export async function signInThroughApi(phone: string) {
  const { token, userId } = await getCredentials(phone)
  const api = createClient<ApiPaths>({
    baseUrl: API_URL,
    fetch: fetchOrThrow,
    headers: { Authorization: `Bearer ${token}` },
  })
  return { phone, token, userId, api }
}

/** Creates an account with a profile and one address in Pune. */
export async function createAccount({ name = 'Nisha Rao', pincode = '411038' } = {}) {
  const session = await signInThroughApi(generatePhone())
  const account = await session.api.PUT('/me/profile', {
    body: { name, dob: '1988-06-21', sex: 'female', city: 'Pune', pincode },
  })
  const address = await session.api.POST('/addresses', { body: { line: '7 Prabhat Road', pincode } })
  return { ...session, memberId: account.data!.profile!.memberId, addressId: address.data!.id }
}
