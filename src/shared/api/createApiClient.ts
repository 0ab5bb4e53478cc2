import createClient, { type Client } from 'openapi-fetch'

import { ApiError } from './ApiError'
import type { paths } from './schema.generated'

const REQUEST_TIMEOUT_MS = 10_000
const UPLOAD_TIMEOUT_MS = 120_000

export type ApiClient = Client<paths>

interface ApiClientOptions {
  apiUrl: string
  getToken(): Promise<string | null>
  onTokenRejected(error: ApiError): void
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController()
  const timeoutMs = request.url.endsWith('/files') ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS
  const timer = setTimeout(() => controller.abort(), timeoutMs)
  try {
    return await fetch(request, { signal: controller.signal })
  } catch {
    throw new ApiError(null)
  } finally {
    clearTimeout(timer)
  }
}

async function readError(response: Response): Promise<ApiError> {
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json')
  const body = isJson ? await response.json() : null
  return new ApiError(response.status, body?.errorCode === undefined ? null : body)
}

/** Creates the client. Each of its calls rejects with an ApiError unless the response is 2xx. */
export function createApiClient({ apiUrl, getToken, onTokenRejected }: ApiClientOptions): ApiClient {
  async function sendRequest(request: Request): Promise<Response> {
    const token = await getToken()
    if (token !== null) {
      request.headers.set('Authorization', `Bearer ${token}`)
    }
    const response = await fetchWithTimeout(request)
    if (response.ok) {
      return response
    }

    const error = await readError(response)
    // A late 401 for an earlier token must not end the current session.
    if (response.status === 401 && token === (await getToken())) {
      onTokenRejected(error)
    }
    throw error
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest })
}

/** Returns the body of an API call that has one. */
export async function readBody<Body>(call: Promise<{ data?: Body; response: Response }>): Promise<Body> {
  const { data, response } = await call
  if (data === undefined) {
    throw new Error(`Expected a body from ${response.url}, got none with status=${response.status}`)
  }
  return data
}
