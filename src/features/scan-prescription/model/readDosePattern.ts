import { AMOUNT, parseAmount } from './readDose'

// OCR reads 0 as o, and 1 as l, i or |. Doctors write x for no dose.
const SLOT = String.raw`(?:${AMOUNT}(?: ?(?:ml|tab|u)\b)?|[olix|])`
const SMALL_SLOT = String.raw`(?:1/2|[0-2½])`
const START = String.raw`(?<![\w./:])`
const END = String.raw`(?![\d/:a-wyz]|\.\d|-\d)`

/** In order of preference: an even separator keeps the strength in "40 - 1-0-0" out of the pattern. */
const DOSE_PATTERNS = [
  String.raw`${SLOT}([-+]| [-+] )${SLOT}(?:\1${SLOT}(?! ?(?:day|week|month))){1,2}`,
  String.raw`${SMALL_SLOT}(?: ?- ?${SMALL_SLOT}){2}`,
  String.raw`${SMALL_SLOT}(?: ${SMALL_SLOT}){2}`,
  String.raw`${AMOUNT} ?ml ?- ?${AMOUNT} ?ml`,
].map(pattern => new RegExp(START + pattern + END))

const MAX_DOSE_RATIO = 5

/** Reads the dose in each slot of a pattern such as "1-0-1" or "5ml-5ml" from lowercase `directions`. */
export function readDosePattern(directions: string): number[] | null {
  const text = DOSE_PATTERNS.map(pattern => pattern.exec(directions)?.[0]).find(match => match !== undefined)
  // A leading zero marks a date, as in 04-09-26.
  if (text === undefined || /\b0\d/.test(text)) {
    return null
  }
  const slots = text
    .replace(/ ?(ml|tab|u)/g, '')
    .replace(/[ox]/g, '0')
    .replace(/[li|]/g, '1')
    .split(/[ +-]+/)
    .map(parseAmount)
  const doses = slots.filter(dose => dose > 0)
  // Two unequal amounts, as in "5ml-10ml", are a range.
  const maxRatio = slots.length === 2 ? 1 : MAX_DOSE_RATIO
  return doses.length > 0 && Math.max(...doses) <= maxRatio * Math.min(...doses) ? slots : null
}
