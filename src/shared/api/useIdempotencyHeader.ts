import { nanoid } from 'nanoid/non-secure'
import { useState } from 'react'

/** Returns a header that stays the same while the form is mounted, so that a retry cannot create a second record. */
export function useIdempotencyHeader(): { 'Idempotency-Key': string } {
  const [header] = useState(() => ({ 'Idempotency-Key': nanoid() }))
  return header
}
