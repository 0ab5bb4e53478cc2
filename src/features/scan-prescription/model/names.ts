import { GENERIC_STEM_PATTERN, KNOWN_MEDICINES } from './vocabulary/knownMedicines'

// Shorter brand names are often one letter away from a different medicine.
const MIN_MISSPELLING_LENGTH = 8

function getFirstWord(name: string): string {
  return name.split(/[\s-]/)[0] ?? name
}

export function isKnownMedicine(name: string): boolean {
  const word = getFirstWord(name).toLowerCase()
  return KNOWN_MEDICINES.has(word) || GENERIC_STEM_PATTERN.test(word)
}

/** A digit or a symbol between letters, as in "Te1ma". "D3" and "B12" are not suspect. */
export function hasSuspectCharacters(name: string): boolean {
  return /\d[a-z]{2}|[a-z]{2}\d[a-z]|^[a-z]{3,}\d\b|[^\w\s+&/.'-]/i.test(name)
}

/** Maps the characters that OCR confuses with each other to one of them. */
function normalizeHomoglyphs(word: string): string {
  return word
    .replace(/[1i!|]/g, 'l')
    .replace(/0/g, 'o')
    .replace(/[5$]/g, 's')
    .replace(/rn/g, 'm')
}

function isOneEditApart(first: string, second: string): boolean {
  const [shorter, longer] = first.length <= second.length ? [first, second] : [second, first]
  const index = [...longer].findIndex((character, position) => character !== shorter[position])
  return longer.slice(index + 1) === shorter.slice(longer.length === shorter.length ? index + 1 : index)
}

const MEDICINE_BY_NORMALIZED_NAME = new Map(
  [...KNOWN_MEDICINES].map(medicine => [normalizeHomoglyphs(medicine), medicine]),
)

function findIntendedWord(word: string): string | undefined {
  const homoglyphMatch = MEDICINE_BY_NORMALIZED_NAME.get(normalizeHomoglyphs(word))
  if (homoglyphMatch !== undefined || word.length < MIN_MISSPELLING_LENGTH) {
    return homoglyphMatch
  }
  const candidates = [...KNOWN_MEDICINES].filter(
    medicine => Math.abs(medicine.length - word.length) <= 1 && isOneEditApart(medicine, word),
  )
  return candidates.length === 1 ? candidates[0] : undefined
}

/** Returns the known medicine that `name` is probably a misreading of. The user decides whether to accept it. */
export function suggestName(name: string): string | null {
  const word = getFirstWord(name)
  const intendedWord = KNOWN_MEDICINES.has(word.toLowerCase()) ? undefined : findIntendedWord(word.toLowerCase())
  if (intendedWord === undefined) {
    return null
  }
  return intendedWord.charAt(0).toUpperCase() + intendedWord.slice(1) + name.slice(word.length)
}

/** Compares names without case, punctuation or a trailing strength: "PAN-D" equals "Pan D 40 mg". */
export function isSameMedicineName(first: string, second: string): boolean {
  const normalizeName = (name: string) => name.toLowerCase().replace(/ \d.*|[\s.-]/g, '')
  return normalizeName(first) === normalizeName(second)
}
