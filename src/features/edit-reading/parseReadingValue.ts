import { normalizeDigits } from '@/shared/lib'

const GROUPED_DIGITS_PATTERN = /^\d{1,3}([, ]\d{2,3})*[, ]\d{3}$/
const DECIMAL_PATTERN = /^\d+([.,]\d*)?$/

/** Parses "8,000", "1,24,500", "72.5" and "72,5", in Latin or Devanagari digits. Returns NaN for anything else. */
export function parseReadingValue(text: string): number {
  const trimmedText = normalizeDigits(text).trim()
  if (GROUPED_DIGITS_PATTERN.test(trimmedText)) {
    return Number(trimmedText.replace(/\D/g, ''))
  }
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : NaN
}
