import { createStore } from 'zustand'

import { phoneSettings } from './phoneSettings'

export const API_URL: string = import.meta.env.API_URL

const POLL_INTERVAL_MS = 1000
const CLOCK_TOLERANCE_MS = 3000

// Captured before airplane mode wraps fetch: the panel must reach the server while the app cannot.
const unblockedFetch = globalThis.fetch.bind(globalThis)

export interface Sms {
  phone: string
  text: string
}

/** `messages` is newest first, and null while the server is unreachable. */
export const smsInbox = createStore<{ messages: Sms[] | null }>(() => ({ messages: null }))

async function adoptServerClock(response: Response): Promise<void> {
  const { now }: { now: string } = await response.json()
  const clockOffsetMs = Date.parse(now) - Date.now()
  if (Math.abs(clockOffsetMs - phoneSettings.getState().clockOffsetMs) > CLOCK_TOLERANCE_MS) {
    phoneSettings.setState({ clockOffsetMs })
  }
}

async function pollDevServer(): Promise<void> {
  try {
    await adoptServerClock(await unblockedFetch(`${API_URL}/dev/clock`))
    const { items }: { items: Sms[] } = await (await unblockedFetch(`${API_URL}/dev/sms`)).json()
    smsInbox.setState({ messages: items })
  } catch {
    smsInbox.setState({ messages: null })
  }
}

export async function startDevServerPolling(): Promise<void> {
  await pollDevServer()
  setInterval(pollDevServer, POLL_INTERVAL_MS)
}

export interface SampleValue {
  value: string
  description: string
}

export async function fetchSampleValues(): Promise<SampleValue[]> {
  const { items }: { items: SampleValue[] } = await (await unblockedFetch(`${API_URL}/dev/sample-values`)).json()
  return items
}

export async function setClocks(now: Date): Promise<void> {
  const request = { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify({ now }) }
  await adoptServerClock(await unblockedFetch(`${API_URL}/dev/clock`, request))
}
