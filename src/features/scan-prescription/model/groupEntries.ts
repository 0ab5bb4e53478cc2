import { isKnownMedicine } from './names'
import { readDosePattern } from './readDosePattern'
import { readFrequency } from './readFrequency'
import { type Heading, readHeading } from './readHeading'
import { FORM_BY_WORD } from './vocabulary/forms'
import { CLOCK_TIME_PATTERN } from './vocabulary/frequencies'
import {
  COMPOSITION_PATTERN,
  DIRECTION_WORDS,
  LETTERHEAD_PATTERN,
  type Section,
  SECTION_LABELS,
} from './vocabulary/labels'

const MIN_EVIDENCE = 2
const MIN_EVIDENCE_IN_NOTES = 3
const MAX_DETAIL_LINES = 6

/** One medicine: the line that names it, and the lines under it that belong to it. */
export interface Entry {
  line: string
  heading: Heading
  detailLines: string[]
}

function readLabel(line: string): { section: Section; remainder: string } | null {
  const text = line.replace(/^[^\w℞]+/, '')
  for (const [section, pattern] of SECTION_LABELS) {
    if (pattern.test(text)) {
      return { section, remainder: text.replace(pattern, '').replace(/^[\s:.-]+/, '') }
    }
  }
  return null
}

function hasFrequency(text: string): boolean {
  // A clock time alone is as likely to be the clinic's hours or the time of the visit.
  return readFrequency(text.toLowerCase().replace(CLOCK_TIME_PATTERN, '')).recurrence !== 'unknown'
}

/** True for "1-0-1 x 5 days" and "Sig: twice daily", but not for advice such as "Steam twice daily". */
function startsWithDirections(line: string): boolean {
  const firstWord = /[\w½/]+/.exec(line.replace(/^\d{1,2}[.)] /, ''))?.[0].toLowerCase() ?? ''
  const isDirectionWord = /^[\d½]/.test(firstWord) || DIRECTION_WORDS.has(firstWord) || FORM_BY_WORD.has(firstWord)
  return isDirectionWord && !LETTERHEAD_PATTERN.test(line)
}

function takeDirectionLines(lines: string[]): string[] {
  const endIndex = lines.findIndex(line => !startsWithDirections(line) || readHeading(line) !== null)
  return endIndex === -1 ? lines : lines.slice(0, endIndex)
}

function countEvidence(heading: Heading, section: Section | null, nextLines: string[]): number {
  const directions = [heading.directions, ...takeDirectionLines(nextLines)].join(' ; ')
  const isKnown = isKnownMedicine(heading.name)
  const signals = [
    heading.formPosition !== null,
    heading.formPosition === 'prefix',
    heading.hasStrengthUnit ||
      (heading.strength !== null && (isKnown || heading.form !== null || hasFrequency(heading.directions))),
    hasFrequency(directions),
    // Only prescriptions use this notation, whereas advice also says "twice daily".
    readDosePattern(heading.directions.toLowerCase()) !== null || /\b(OD|BD|TDS|QID|HS|SOS)\b/.test(heading.directions),
    isKnown,
    heading.isNumbered && heading.form !== null,
  ]
  const signalCount = signals.filter(Boolean).length - (heading.isLabel ? 1 : 0)
  return section === 'medicines' && signalCount > 0 ? signalCount + 1 : signalCount
}

function hasNumberOrFormPrefix(heading: Heading): boolean {
  return heading.isNumbered || heading.formPosition === 'prefix' || heading.formPosition === 'initial'
}

/** Under "1. Tab Zoclar 500", a line with no number, form or frequency of its own names the ingredients. */
function isIngredientLine(heading: Heading, entry: Entry): boolean {
  const hasOwnFrequency = hasFrequency(heading.directions) && (!entry.heading.isNumbered || hasFrequency(entry.line))
  return (
    hasNumberOrFormPrefix(entry.heading) &&
    !hasNumberOrFormPrefix(heading) &&
    !hasOwnFrequency &&
    (heading.form === null || entry.heading.isNumbered)
  )
}

/** Finds the lines that name a medicine, and attaches to each the directions on the lines that follow it. */
export function groupEntries(lines: string[]): Entry[] {
  const entries: Entry[] = []
  let section: Section | null = null
  let openEntry: Entry | null = null

  for (const [index, line] of lines.entries()) {
    const label = readLabel(line)
    if (label !== null) {
      openEntry = null
      // "Advice: rest" labels its own line only, and medicines may follow it.
      section = label.remainder === '' || label.section === 'medicines' ? label.section : null
    }
    const lineSection = label?.section ?? section
    if (lineSection === 'stoppedMedicines' || /allerg(y|ies|ic)( to|:)/i.test(line)) continue

    const isComposition: boolean = openEntry !== null && COMPOSITION_PATTERN.test(line) && !/^\(\d+\)/.test(line)
    const heading: Heading | null = isComposition ? null : readHeading(label?.remainder ?? line)
    const isIngredient = heading !== null && openEntry !== null && isIngredientLine(heading, openEntry)
    const minEvidence = lineSection === 'notes' ? MIN_EVIDENCE_IN_NOTES : MIN_EVIDENCE

    if (
      heading !== null &&
      !isIngredient &&
      countEvidence(heading, lineSection, lines.slice(index + 1, index + 3)) >= minEvidence
    ) {
      openEntry = { line, heading, detailLines: [] }
      entries.push(openEntry)
    } else if (
      openEntry !== null &&
      openEntry.detailLines.length < MAX_DETAIL_LINES &&
      (isComposition || isIngredient || startsWithDirections(line))
    ) {
      openEntry.detailLines.push(line)
    } else if (hasFrequency(line) || /^\d{1,2}[.)] /.test(line)) {
      // An unread medicine or advice: the lines under it are not directions for the entry above.
      openEntry = null
    }
  }
  return entries
}
