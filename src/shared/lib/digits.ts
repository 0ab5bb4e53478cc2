const INDIAN_DIGIT_PATTERN = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g
// Each of these scripts has a Unicode block of the same size, with its zero at the same offset.
const BLOCK_SIZE = 0x80
const ZERO_OFFSET = 0x66

/** Converts the digits that a keyboard for an Indian script types to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(INDIAN_DIGIT_PATTERN, digit => String((digit.charCodeAt(0) % BLOCK_SIZE) - ZERO_OFFSET))
}

export function extractDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '')
}

/** Returns the 6 digits of a typed pincode, or null if `text` is not one. */
export function parsePincode(text: string): string | null {
  return /^[1-9]\d{5}$/.exec(extractDigits(text))?.[0] ?? null
}

/** Checks the length only; the server decides whether the number exists. */
export function isCompletePhone(text: string): boolean {
  return /^(0{0,2}91)?0?[1-9]\d{9}$/.test(extractDigits(text))
}

export function toNationalNumber(phone: string): string {
  return extractDigits(phone).slice(-10)
}

export function toE164(phone: string): string {
  return `+91${toNationalNumber(phone)}`
}

/** Formats an Indian E.164 number as "+91 98765 43210". */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3')
}
