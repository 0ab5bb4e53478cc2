import type { DoseUnit } from '@/entities/medicine'

/** "1", "2.5", "1/2", "½" or "1½" */
export const AMOUNT = String.raw`(?:1/[24]|\d?[½¼]|\d{1,2}(?:\.\d{1,2})?)`

const AMOUNT_BY_WORD: Record<string, number> = { half: 0.5, one: 1, two: 2, '1/2': 0.5, '1/4': 0.25 }

// A number above `maxDose` is the quantity to buy or the size of the bottle.
const UNITS: { unit: DoseUnit; unitPattern: string; maxDose: number }[] = [
  { unit: 'tablet', unitPattern: 'tab(?:let)?s?', maxDose: 2 },
  { unit: 'capsule', unitPattern: 'cap(?:sule)?s?', maxDose: 2 },
  { unit: 'ml', unitPattern: 'ml', maxDose: 20 },
  { unit: 'teaspoon', unitPattern: 'tsp|tsf|teaspoons?', maxDose: 4 },
  { unit: 'drop', unitPattern: 'drops?', maxDose: 10 },
  { unit: 'puff', unitPattern: 'puffs?', maxDose: 4 },
  { unit: 'unit', unitPattern: 'u|units?', maxDose: 80 },
  { unit: 'sachet', unitPattern: 'sachets?', maxDose: 2 },
]

export function parseAmount(text: string): number {
  return AMOUNT_BY_WORD[text] ?? Number(text.replace('½', '.5').replace('¼', '.25'))
}

/** Reads a dose such as "½ tab" or "5 ml" from lowercase `directions`. Two different doses give null. */
export function readDose(directions: string): { amount: number; unit: DoseUnit } | null {
  const text = directions.replace(/\b(tot|total|qty|quantity|dispense|max)\b\W*\d+/g, '')
  const doses = UNITS.flatMap(({ unit, unitPattern, maxDose }) => {
    const pattern = new RegExp(String.raw`(?<![\w./-])(${AMOUNT}|half|one|two) ?(?:a )?(?:${unitPattern})\b`, 'g')
    return [...text.matchAll(pattern)]
      .map(([, amount = '']) => ({ amount: parseAmount(amount), unit }))
      .filter(({ amount }) => amount > 0 && amount <= maxDose)
  })

  const [firstDose] = doses
  const isRangeOrMixedNumber = /\d (to|or) \d|(\d|and( a)?) (1\/2|½|half)/.test(text)
  return firstDose && !isRangeOrMixedNumber && doses.every(({ amount }) => amount === firstDose.amount)
    ? firstDose
    : null
}
