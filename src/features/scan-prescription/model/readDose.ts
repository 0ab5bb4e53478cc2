/** "1", "2.5", "1/2", "½" or "1½" */
export const AMOUNT = String.raw`(?:1/[24]|\d?[½¼]|\d{1,2}(?:\.\d{1,2})?)`

export type DoseUnit = 'tablet' | 'capsule' | 'ml' | 'teaspoon' | 'drop' | 'puff' | 'unit' | 'sachet'

const AMOUNT_BY_WORD: Record<string, number> = { half: 0.5, one: 1, two: 2, '1/2': 0.5, '1/4': 0.25 }

const UNIT_PATTERNS: [DoseUnit, string][] = [
  ['tablet', 'tab(?:let)?s?'],
  ['capsule', 'cap(?:sule)?s?'],
  ['ml', 'ml'],
  ['teaspoon', 'tsp|tsf|teaspoons?'],
  ['drop', 'drops?'],
  ['puff', 'puffs?'],
  ['unit', 'u|units?'],
  ['sachet', 'sachets?'],
]

// A larger number is the quantity to buy or the size of the bottle.
const MAX_DOSES: Record<DoseUnit, number> = {
  tablet: 2,
  capsule: 2,
  ml: 20,
  teaspoon: 4,
  drop: 10,
  puff: 4,
  unit: 80,
  sachet: 2,
}

export function parseAmount(text: string): number {
  return AMOUNT_BY_WORD[text] ?? Number(text.replace('½', '.5').replace('¼', '.25'))
}

/** Reads a dose such as "½ tab" or "5 ml" from lowercase `directions`. Two different doses give null. */
export function readDose(directions: string): { amount: number; unit: DoseUnit } | null {
  const text = directions.replace(/\b(tot|total|qty|quantity|dispense|max)\b\W*\d+/g, '')
  const doses = UNIT_PATTERNS.flatMap(([unit, unitPattern]) => {
    const pattern = new RegExp(String.raw`(?<![\w./-])(${AMOUNT}|half|one|two) ?(?:a )?(?:${unitPattern})\b`, 'g')
    return [...text.matchAll(pattern)].map(([, amount = '']) => ({ amount: parseAmount(amount), unit }))
  }).filter(({ amount, unit }) => amount > 0 && amount <= MAX_DOSES[unit])

  const [firstDose] = doses
  const isRangeOrMixedNumber = /\d (to|or) \d|(\d|and( a)?) (1\/2|½|half)/.test(text)
  return firstDose && !isRangeOrMixedNumber && doses.every(({ amount }) => amount === firstDose.amount)
    ? firstDose
    : null
}
