const COUNT_BY_WORD: Record<string, number> = {
  a: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  ten: 10,
  fifteen: 15,
}

/** Keyed by the unit's initial, or by the denominator of the notations 5/7, 2/52 and 3/12. */
const DAYS_BY_UNIT: Record<string, number> = { d: 1, w: 7, m: 30, 7: 1, 52: 7, 12: 30 }

const DURATION_PATTERNS = [
  /(?<![\d./])(\d{1,3}) ?(d(?:ays?|ys)?|w(?:eeks?|ks?)?|m(?:onths?|ths?|os?)?)\b/,
  /\b(?:for|x) ([a-z]+) (day|week|month)s?\b/,
  /(?<![\d/])(\d{1,2})\/(7|52|12)(?![\d/.])/,
]

// An interval, a follow-up, a range or days per week, none of which is the length of the course.
const NON_DURATION_PATTERN =
  /\b(every|after|in|since) \d+ ?\w+|(?<![\d-])\d+ ?(to|or) \d+|(?<![\d-])\d+-\d+(?= ?[dwm])|\d+ days (a|per) week/g

/** Reads the length of the course from lowercase `directions`. */
export function readDurationDays(directions: string): number | null {
  const text = directions.replace(/दिन|दिवस/g, 'days').replace(NON_DURATION_PATTERN, '')
  const [, count = '', unit = ''] = DURATION_PATTERNS.map(pattern => pattern.exec(text)).find(Boolean) ?? []
  const unitDays = DAYS_BY_UNIT[unit] ?? DAYS_BY_UNIT[unit.charAt(0)] ?? 0
  const durationDays = (COUNT_BY_WORD[count] ?? Number(count)) * unitDays
  return durationDays > 0 ? durationDays : null
}

const MEAL = '(food|meals?|break ?fast|brkfst|lunch|dinner)'
const BEFORE_FOOD_PATTERN = new RegExp(String.raw`\b((before|pre)[ -]${MEAL}|empty \w+|a\.?c|bbf|b/f)\b`)
const AFTER_FOOD_PATTERN = new RegExp(String.raw`\b((after|post)[ -]${MEAL}|p\.?c|a/f)\b`)

/** Reads the food timing from lowercase `directions`. Both timings together give null. */
export function readFoodTiming(directions: string): 'before_food' | 'after_food' | null {
  const isBeforeFood = BEFORE_FOOD_PATTERN.test(directions)
  if (isBeforeFood === AFTER_FOOD_PATTERN.test(directions)) {
    return null
  }
  return isBeforeFood ? 'before_food' : 'after_food'
}
