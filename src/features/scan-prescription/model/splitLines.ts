// Bounds the work of every later regular expression, which keeps parsing linear in the input's length.
const MAX_LINE_LENGTH = 300

/** Positions inside a line at which another label or medicine starts. */
const BREAK_PATTERNS = [
  /[,.;] (?=(?:rx|medicines?|medications?|treatment|adv(?:ice)?|tests?|follow[ -]?up|consultation fee) ?:)/i,
  /[,.;] (?=(?:review|follow[ -]?up) )/i,
  /[,;] (?=(?:tab|cap|syp|syr|inj)\b\.? ?[a-z]{3})/i,
  / (?=\d{1,2}[.)] ?(?:tab|cap|syp|syr|inj)\b\.? ?[a-z]{3})/i,
  // Only after directions, so that a list of ingredients stays on its line.
  /(?<=days?|daily|night|food|meals|\d-\d|OD|BD|TDS|HS|SOS)[,;] (?=[A-Z][\w-]{2,20}(?: [A-Z]\w{0,10})? \d{1,5} ?(?:mg|mcg|IU)\b)/,
]

function normalizeLine(line: string): string {
  return line
    .replace(/[‘’“”"`]/g, '')
    .replace(/[-–—−_~]+|\.{3,}|…/g, '-')
    .replace(/(?<!-)\|(?!-)/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()
}

/** Returns `lines` with uniform dashes and spaces, and with at most one medicine on each. */
export function splitLines(lines: string[]): string[] {
  let segments = lines.flatMap(line => line.split('\n')).map(normalizeLine)
  for (const pattern of BREAK_PATTERNS) {
    segments = segments.flatMap(segment => segment.split(pattern))
  }
  return segments.filter(segment => /[\w½℞]/.test(segment)).map(segment => segment.slice(0, MAX_LINE_LENGTH))
}
