import { readDosePattern } from './readDosePattern'
import {
  CLOCK_TIME_PATTERN,
  DAILY_COUNT_PATTERNS,
  DAILY_PATTERN,
  INTERVAL_PATTERN,
  IRREGULAR_PATTERNS,
  NAMED_TIME_PATTERNS,
  TIMES_BY_DAILY_COUNT,
  TIMES_BY_INTERVAL_HOURS,
  WEEKDAY_PATTERNS,
  WEEKLY_PATTERN,
  WHEN_NEEDED_PATTERN,
} from './vocabulary/frequencies'

export interface Frequency {
  /** 'unclear' means that the directions contradict each other, or describe a schedule that cannot be prefilled. */
  recurrence: 'daily' | 'weekly' | 'whenNeeded' | 'unclear' | 'unknown'
  /** HH:mm. Empty unless `recurrence` is 'daily'. */
  times: string[]
  /** The dose at each of `times`, if a pattern such as 1-0-½ gave them. */
  doses?: number[]
  /** The ISO weekdays that a weekly medicine names. */
  weekdays?: number[]
}

function listMatches<Value>(table: [Value, RegExp][], text: string): Value[] {
  return table.filter(([, pattern]) => pattern.test(text)).map(([value]) => value)
}

function readClockTimes(text: string): string[] {
  const times = [...text.matchAll(CLOCK_TIME_PATTERN)].map(([, hour, minute = '00', meridiem]) => {
    const hourOfDay = (Number(hour) % 12) + (meridiem === 'p' ? 12 : 0)
    return `${String(hourOfDay).padStart(2, '0')}:${minute}`
  })
  return [...new Set(times)].sort()
}

/** Returns the default times of each count or interval in `text`. One that has no defaults gives an empty list. */
function readCountedTimes(text: string): string[][] {
  const countedTimes = listMatches(DAILY_COUNT_PATTERNS, text).map(count => TIMES_BY_DAILY_COUNT[count] ?? [])
  const interval = INTERVAL_PATTERN.exec(text)
  return interval
    ? [TIMES_BY_INTERVAL_HOURS[Number(interval[1] ?? interval[2]?.replace(/-$/, ''))] ?? [], ...countedTimes]
    : countedTimes
}

function readDailyFrequency(text: string): Frequency {
  const slots = readDosePattern(text)
  const slotTimes = slots && TIMES_BY_DAILY_COUNT[slots.length]?.filter((_, index) => slots[index] !== 0)
  const clockTimes = readClockTimes(text)
  const namedTimes = clockTimes.length > 0 ? clockTimes : listMatches(NAMED_TIME_PATTERNS, text)
  const [times, ...otherReadings] = [...(slotTimes ? [slotTimes] : []), ...readCountedTimes(text)]

  if (times === undefined) {
    const impliedTimes =
      namedTimes.length === 0 && DAILY_PATTERN.test(text) ? (TIMES_BY_DAILY_COUNT[1] ?? []) : namedTimes
    return { recurrence: impliedTimes.length > 0 ? 'daily' : 'unknown', times: impliedTimes }
  }
  if (times.length === 0 || otherReadings.some(reading => reading.length !== times.length)) {
    return { recurrence: 'unclear', times: [] }
  }
  if (slots) {
    return { recurrence: 'daily', times, doses: slots.filter(dose => dose > 0) }
  }
  return { recurrence: 'daily', times: namedTimes.length === times.length ? namedTimes : times }
}

export function readFrequency(directions: string): Frequency {
  const text = directions
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    // A duration, unlike "once a week".
    .replace(/\b(for|x|after) a (week|month)/g, '')

  if (IRREGULAR_PATTERNS.some(pattern => pattern.test(text))) {
    return { recurrence: 'unclear', times: [] }
  }
  const weekdays = WEEKDAY_PATTERNS.flatMap((pattern, index) => (pattern.test(text) ? [index + 1] : []))
  if (weekdays.length > 0 || WEEKLY_PATTERN.test(text)) {
    // "Mon to Fri" names only its ends, so the days are left for the user to pick.
    return {
      recurrence: 'weekly',
      times: [],
      weekdays: /(day|mon|tue|wed|thu)( to | ?- ?)(tue|wed|thu|fri|sat|sun)/.test(text) ? [] : weekdays,
    }
  }
  return WHEN_NEEDED_PATTERN.test(text) ? { recurrence: 'whenNeeded', times: [] } : readDailyFrequency(text)
}
