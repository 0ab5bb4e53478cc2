import type { MedicineForm } from '@/entities/medicine'

import { readStrength, repairStrengthDigits } from './readStrength'
import { FORM_BY_INITIAL, FORM_BY_WORD, FORM_QUALIFIERS } from './vocabulary/forms'
import { DIRECTION_WORDS, NON_MEDICINE_WORDS } from './vocabulary/labels'

const MAX_NAME_WORDS = 6

const NUMBERING_PATTERN = /^[^\w(]*\(?(\d{1,2}( ?[.,):\]-]+ ?| )(?=[a-z]|\d[a-z]{2})|[a-hil]\) ?|[ivl]{1,3}\. )/i
const LEADING_VERB_PATTERN = /^(start|continue|cont|add|take|apply|use)\b[ .:]*/i

/** What one line says if it starts a medicine. Whether it does is decided from its context. */
export interface Heading {
  name: string
  strength: string | null
  hasStrengthUnit: boolean
  hasRepairedStrength: boolean
  form: MedicineForm | null
  formPosition: 'prefix' | 'initial' | 'suffix' | null
  isNumbered: boolean
  /** The name is followed by a colon, like the label of a form field. */
  isLabel: boolean
  /** The rest of the line. */
  directions: string
}

function readFormPrefix(text: string): Pick<Heading, 'form' | 'formPosition'> & { remainder: string } {
  const [prefix = '', word = ''] = /^(?:(?:eye|ear|nasal|oral) )?([\w/]+)[ .,:;)-]+/i.exec(text) ?? []
  const remainder = text.slice(prefix.length)
  const form = FORM_BY_WORD.get(word.toLowerCase())
  if (form !== undefined) {
    return { form, formPosition: 'prefix', remainder }
  }
  const initialForm = FORM_BY_INITIAL.get(word.toLowerCase())
  return initialForm
    ? { form: initialForm, formPosition: 'initial', remainder }
    : { form: null, formPosition: null, remainder: text }
}

export function findForm(text: string): MedicineForm | null {
  const words = text.toLowerCase().split(/[^a-z/]+/)
  return words.map(word => FORM_BY_WORD.get(word)).find(form => form !== undefined) ?? null
}

/** Separates "TabDolo650" and "Pan-40" into words. "B12" and "Omega-3" stay whole. */
function separateJoinedWords(text: string): string {
  return text
    .replace(/^(Tab|Cap|Syp|Inj)(?=[A-Z])/, '$1 ')
    .replace(/([a-z]{3}|-[a-z]{1,2})-?(\d{2,}\b|[\d.]+ ?(?:mg|mcg|k)\b)/i, '$1 $2')
    .replace(/(\S)\(/, '$1 (')
}

function isNameWord(word: string): boolean {
  const lowercaseWord = word.toLowerCase().replace(/\./g, '')
  const startsLikeName = /^([a-z+&]|[015](?!mg|mcg|ml|tab|cap|tsp|day|week|month|drop|unit|puff)[a-z]{3})/.test(
    lowercaseWord,
  )
  const isDosePattern = /^[loix\d](-[loix\d]){2,3}$|^x\d|^q\d/.test(lowercaseWord)
  const endsName = [DIRECTION_WORDS, FORM_BY_WORD, FORM_QUALIFIERS].some(words => words.has(lowercaseWord))
  return startsLikeName && !isDosePattern && !endsName
}

/** True for the joining word of "A to Z" or "Calcium with Vitamin D3", which would otherwise begin the directions. */
function isNameConnector(previousWords: string[], word: string, nextToken = ''): boolean {
  return /^[a-z] to | with (vit|calcium|folic|iron|zinc)/i.test([...previousWords, word, nextToken].slice(-3).join(' '))
}

function readName(text: string): { name: string; remainder: string } | null {
  const tokens = text.split(' ')
  const words: string[] = []
  for (const token of tokens) {
    const word = token.replace(/[.,:;-]+$/, '')
    if (!isNameWord(word) && !isNameConnector(words, word, tokens[words.length + 1])) break
    words.push(word)
    if (word !== token) break
  }
  const name = words.join(' ').replace(/ [+&]$/, '')
  const isPlausible = /[a-z].*[a-z]/i.test(name) && words.length <= MAX_NAME_WORDS
  return isPlausible ? { name, remainder: tokens.slice(words.length).join(' ') } : null
}

function hasNonMedicineWord(name: string): boolean {
  return name.split(' ').some(word => NON_MEDICINE_WORDS.has(word.toLowerCase()))
}

/** Skips what can stand between a name and its strength, as in "Dolo (paracetamol) Tablets IP 650 mg". */
function skipToStrength(text: string): string {
  const afterIngredients = text.replace(/^\([a-z][^)]*\) ?/i, '')
  const { formPosition, remainder } = readFormPrefix(afterIngredients)
  return formPosition === 'prefix' ? remainder.replace(/^(ip|bp|usp) /i, '') : afterIngredients
}

export function readHeading(line: string): Heading | null {
  const text = line.replace(NUMBERING_PATTERN, '').replace(/^\W+/, '').replace(LEADING_VERB_PATTERN, '')
  const repairedText = repairStrengthDigits(text)
  const prefix = readFormPrefix(separateJoinedWords(repairedText))
  const nameReading = readName(prefix.remainder)
  if (nameReading === null || (prefix.formPosition !== 'prefix' && hasNonMedicineWord(nameReading.name))) {
    return null
  }
  const strengthReading = readStrength(skipToStrength(nameReading.remainder))
  const suffixForm = findForm(nameReading.remainder)
  return {
    name: nameReading.name,
    strength: strengthReading?.strength ?? null,
    hasStrengthUnit: strengthReading?.hasUnit ?? false,
    hasRepairedStrength: repairedText !== text,
    form: prefix.form ?? suffixForm,
    formPosition: prefix.formPosition ?? (suffixForm && 'suffix'),
    isNumbered: NUMBERING_PATTERN.test(line),
    isLabel: text.startsWith(`${nameReading.name}:`),
    directions: (strengthReading ?? nameReading).remainder,
  }
}
