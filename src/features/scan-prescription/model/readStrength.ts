const NUMBER = String.raw`\d+(?:,\d{2,3})*(?:\.\d+)?`
const UNIT = String.raw`(?:(?:mg|mcg|µg|ug|gm?|iu|k(?: ?iu)?|meq)\b|%)`
const RELEASE_SUFFIX = String.raw`(?:[ /](?:sr|xr|xl|er|cr|mr|dt|ds|duo|forte)\b)?`

/** "500 mg", "40/12.5 mg", "250 mg/5 ml", "60K". A lab value such as "96 mg/dl" is not one. */
const STRENGTH_WITH_UNIT_PATTERN = new RegExp(
  String.raw`^(?:${NUMBER} ?${UNIT}? ?[/+] ?){0,3}${NUMBER} ?${UNIT}(?! ?/ ?d?l\b)(?: ?/ ?[\d.]* ?ml\b)?${RELEASE_SUFFIX}`,
  'i',
)
const BARE_STRENGTH_PATTERN = new RegExp(
  String.raw`^${NUMBER}(?:/${NUMBER}){0,2}${RELEASE_SUFFIX}(?![\w/½]|\.\d|-\w)`,
  'i',
)

/** Numbers after a name that belong to the directions. */
const DIRECTION_NUMBER_PATTERNS = [
  /^[\d./]+ ?(ml|tsp|teaspoons?|units?|u|puffs?|times?|hourly|hrly|days?|weeks?|wks?|months?)\b/i,
  /^[1-4] (tab|cap|drop|sachet|scoop|spray|morning|afternoon|evening|night|at|in|before|after|daily|once|twice|x \d\b(?! ?[dwm]))/i,
  /^1\/[24]\b/,
  /^[0-2]( ?[-+] ?| )[0-2]\1[0-2]\b/,
]

/** Replaces the letters that OCR reads for digits, as in "5OO mg" and "l0mg". */
export function repairStrengthDigits(text: string): string {
  return text.replace(/\b(?=[SlI]*[\dO])[\dOoSlI]{2,5}(?= ?(mg|MG|mcg|MCG)\b)/g, digits =>
    digits.replace(/o/gi, '0').replace(/[lI]/g, '1').replace(/S/g, '5'),
  )
}

function formatStrength(text: string): string {
  return text
    .replace(/(\d) ?(mg|mcg|µg|ug|gm?|ml|meq)\b/gi, (_, digit, unit) => `${digit} ${unit.toLowerCase()}`)
    .replace(/ ?iu\b/i, ' IU')
}

/** Reads the strength at the start of `text`, and returns it with the text after it. */
export function readStrength(text: string): { strength: string; hasUnit: boolean; remainder: string } | null {
  const candidate = text.replace(/^[\s(:,-]+/, '')
  const matchWithUnit = STRENGTH_WITH_UNIT_PATTERN.exec(candidate)
  const isDirection = DIRECTION_NUMBER_PATTERNS.some(pattern => pattern.test(candidate))
  const match = matchWithUnit ?? (isDirection ? null : BARE_STRENGTH_PATTERN.exec(candidate))
  if (match === null) {
    return null
  }
  return {
    strength: formatStrength(match[0]),
    hasUnit: matchWithUnit !== null,
    remainder: candidate.slice(match[0].length),
  }
}
