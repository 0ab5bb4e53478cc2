import type { components } from './schema.generated'

type Refusal = components['schemas']['ErrorResponse']
export type ErrorCode = Refusal['errorCode']

export class ApiError extends Error {
  /** Null if no response arrived: the network failed or the request timed out. */
  readonly status: number | null
  /** Null if the response did not come from the API, such as a proxy's error page. */
  readonly refusal: Refusal | null

  constructor(status: number | null, refusal: Refusal | null = null) {
    super(`API request failed with status=${status} errorCode=${refusal?.errorCode}`)
    this.status = status
    this.refusal = refusal
  }
}

export function getRefusal(error: unknown): Refusal | null {
  return error instanceof ApiError ? error.refusal : null
}

/** Returns false for a 4xx response, which repeating the same request cannot change. */
export function isRetryableError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status === null || error.status >= 500
}
