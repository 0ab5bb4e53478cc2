import type { DoseUnit, FoodTiming, MedicineForm } from '@/entities/medicine'

import { type Entry, groupEntries } from './groupEntries'
import { hasSuspectCharacters, isKnownMedicine, suggestName } from './names'
import { readDurationDays, readFoodTiming } from './readCourse'
import { readDose } from './readDose'
import { type Frequency, readFrequency } from './readFrequency'
import { findForm } from './readHeading'
import { readStrength } from './readStrength'
import { splitLines } from './splitLines'
import { ADVICE_CLAUSE_PATTERN, BILL_PATTERN, LAB_REPORT_PATTERN } from './vocabulary/labels'

const MIN_DOCUMENT_KEYWORDS = 2

/** Whatever could not be read is null or empty, because a wrong dose is worse than none. */
export interface ParsedMedicine extends Pick<Frequency, 'recurrence' | 'times'> {
  /** Exactly as printed. */
  name: string
  suggestedName: string | null
  strength: string | null
  form: MedicineForm | null
  /** The dose at each of `times`. */
  doses: (number | null)[]
  doseUnit: DoseUnit | null
  weekdays: number[]
  foodTiming: FoodTiming | null
  durationDays: number | null
  isLowConfidence: boolean
  sourceText: string
}

/** Reads a line that holds nothing but a strength, as in "Strength: 500 mg". */
function readStrengthLine(line: string): string | null {
  const reading = readStrength(line.replace(/^(strength|dose|dosage)\b/i, ''))
  return reading?.hasUnit && reading.remainder === '' ? reading.strength : null
}

function parseEntry({ line, heading, detailLines }: Entry): ParsedMedicine {
  const { name } = heading
  const strength = heading.strength ?? readStrengthLine(detailLines[0] ?? '')
  const directions = [heading.directions, ...detailLines].join(' ; ').toLowerCase().replace(ADVICE_CLAUSE_PATTERN, '')
  const { recurrence, times, doses, weekdays = [] } = readFrequency(directions)
  const dose = readDose(directions)
  const form = heading.form ?? findForm(directions)
  const suggestedName = suggestName(name)

  const corroborationCount = [isKnownMedicine(name), strength !== null, form !== null, recurrence !== 'unknown'].filter(
    Boolean,
  ).length
  const isMisread = hasSuspectCharacters(name) || suggestedName !== null || heading.hasRepairedStrength
  return {
    name,
    suggestedName,
    strength,
    form,
    recurrence,
    times,
    doses: doses ?? times.map(() => dose?.amount ?? null),
    doseUnit: dose?.unit ?? null,
    weekdays,
    foodTiming: readFoodTiming(directions),
    durationDays: recurrence === 'unclear' ? null : readDurationDays(directions),
    isLowConfidence: isMisread || corroborationCount < 2 || recurrence === 'unclear',
    sourceText: [line, ...detailLines].join(' '),
  }
}

function isBillOrLabReport(lines: string[]): boolean {
  const text = lines.join('\n').toLowerCase()
  return [BILL_PATTERN, LAB_REPORT_PATTERN].some(pattern => new Set(text.match(pattern)).size >= MIN_DOCUMENT_KEYWORDS)
}

/** Reads the medicines from the recognized `lines` of a prescription, top to bottom. */
export function parsePrescription(lines: string[]): ParsedMedicine[] {
  const segments = splitLines(lines)
  const medicines = groupEntries(segments).map(parseEntry)
  // Bills and lab reports name medicines and vitamins too, but never say when to take them.
  return isBillOrLabReport(segments) ? medicines.filter(({ recurrence }) => recurrence !== 'unknown') : medicines
}
