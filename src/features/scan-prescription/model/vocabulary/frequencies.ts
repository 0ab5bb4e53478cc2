// Every pattern is matched against lowercase text in which "b.d." has become "bd".

const MORNING = '08:00'
const AFTERNOON = '14:00'
const EVENING = '18:00'
const NIGHT = '21:00'

export const TIMES_BY_DAILY_COUNT: Record<number, string[]> = {
  1: [MORNING],
  2: [MORNING, NIGHT],
  3: [MORNING, AFTERNOON, NIGHT],
  4: [MORNING, '13:00', EVENING, '22:00'],
}

export const TIMES_BY_INTERVAL_HOURS: Record<number, string[]> = {
  6: ['00:00', '06:00', '12:00', '18:00'],
  8: ['06:00', '14:00', '22:00'],
  12: ['08:00', '20:00'],
  24: [MORNING],
}

export const INTERVAL_PATTERN =
  /\b(?:every|q) ?([\d -]+|[a-z]+ )(?:h|hrs?|hours?)\b|\b([\d-]+)(?:th)? ?(?:hourly|hrly)\b/

export const DAILY_COUNT_PATTERNS: [number, RegExp][] = [
  [1, /\b([o0]d|qd|once|(1|one) time|1 ?x ?(daily|a day|\/ ?day))\b/],
  [2, /\b(bds?|bid|twice|(2|two) times|2 ?x ?(daily|a day|\/ ?day))\b/],
  [3, /\b(td[s5]|tid|thrice|(3|three) times|3 ?x ?(daily|a day|\/ ?day))\b/],
  [4, /\b(qid|qds|(4|four) times|4 ?x ?(daily|a day|\/ ?day))\b/],
  [5, /\b(5|five) times\b/],
  [6, /\b(6|six) times\b/],
]

export const NAMED_TIME_PATTERNS: [string, RegExp][] = [
  [MORNING, /\b(morn?ings?|moming|morn|mane|break ?fast|brkfst|bbf|subah)\b|सुबह/],
  [AFTERNOON, /\b(afternoon|aft|noon|lunch|dopahar)\b|दोपहर/],
  [EVENING, /\b(evenings?|eve|shaam)\b|शाम/],
  [NIGHT, /\b(nights?|nightly|nocte|dinner|bed ?time|before (bed|sleep)|q?hs|raat)\b|रात/],
]

export const CLOCK_TIME_PATTERN = /\b(1[0-2]|0?[1-9])(?:[:.]([0-5]\d))? ?([ap])m\b/g

export const DAILY_PATTERN = /\b(daily|every ?day|(a|per) day)\b/

export const WHEN_NEEDED_PATTERN =
  /\b(s[o0]s|prn|(as|when|if)( and when)? (needed|required|necessary)|in case of|if (fever|pain|vomiting)(?! persists))\b/

export const WEEKLY_PATTERN =
  /\b(we{1,2}k[li1]y|wkly|qw|ow|(a|per|every|each) (week|wk)|(every|once in) 7 days)\b|\/ ?(week|wk)\b/

/** In ISO order. */
export const WEEKDAY_PATTERNS = [
  /\bmon(days?)?\b/,
  /\btue(s|sdays?)?\b/,
  /\bwed(nesdays?)?\b/,
  /\bthu(rs|rsdays?)?\b/,
  /\bfri(days?)?\b/,
  /\bsat(urdays?)?\b/,
  /\b(sundays?|(on|every) sun)\b/,
]

/** Schedules that a list of weekdays cannot express: single doses, longer cycles and tapering. */
export const IRREGULAR_PATTERNS = [
  /\b(stat|single dose|once only|monthly|fortnight(ly)?|yearly|alternate|alt|eod|qod|then|taper\w*|followed by|except)\b/,
  /\b(every|once in) (other|second|third|two|three|(?!7 )\d+(nd|rd|th)?) ?(day|week|month)/,
  /\b(a|per|every) month\b/,
]
