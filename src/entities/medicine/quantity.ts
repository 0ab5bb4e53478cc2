import { i18n } from '@/shared/i18n'
import { formatNumber, normalizeDigits } from '@/shared/lib'

import type { DoseUnit } from './medicine'

const MAX_DOSE = 5000
export const MAX_STOCK = 100_000
const FRACTION_GLYPHS: Record<number, string> = { 0.25: '¼', 0.5: '½', 0.75: '¾' }
export const METRIC_UNITS: DoseUnit[] = ['ml', 'mg', 'unit']

/** Returns the value of "2", ".5", "0,5", "1/2", "1½" or "1,000", or null unless it has at most 2 decimals. */
export function parseQuantity(text: string): number | null {
  const normalizedText = normalizeDigits(text).replace('¼', ' 1/4').replace('½', ' 1/2').replace('¾', ' 3/4').trim()
  const fractionMatch = /^(?:(\d+)\s+)?([13])\s*\/\s*([24])$/.exec(normalizedText)
  if (fractionMatch !== null) {
    const [, whole = 0, numerator, denominator] = fractionMatch
    return Number(whole) + Number(numerator) / Number(denominator)
  }
  if (/^[1-9]\d?(,\d{2})*,\d{3}$/.test(normalizedText)) {
    return Number(normalizedText.replace(/,/g, ''))
  }
  return /^(\d+[.,]?|\d*[.,]\d{1,2})$/.test(normalizedText) ? Number(normalizedText.replace(',', '.')) : null
}

/** "1½" for a countable unit, and "1.5" for a metric one. */
export function formatAmount(quantity: number, unit: DoseUnit): string {
  const glyph = METRIC_UNITS.includes(unit) ? undefined : FRACTION_GLYPHS[quantity % 1]
  if (glyph === undefined) {
    return Number.isInteger(quantity) ? formatNumber(quantity) : String(quantity)
  }
  return quantity < 1 ? glyph : `${Math.floor(quantity)}${glyph}`
}

/** "½ tablet", "14 units" */
export function formatQuantity(quantity: number, unit: DoseUnit): string {
  // Plural rules treat 0.5 as plural, but people say "½ tablet".
  const count = quantity > 0 && quantity < 1 ? 1 : quantity
  return i18n.t(`medicine.quantities.${unit}`, { count, amount: formatAmount(quantity, unit) })
}

/** Returns the message for a typed dose that the server would refuse. */
export function validateDose(text: string): string | undefined {
  const dose = parseQuantity(text)
  if (!dose) return i18n.t('schedule.doseInvalid')
  return dose > MAX_DOSE ? i18n.t('schedule.tooLarge', { max: formatNumber(MAX_DOSE) }) : undefined
}
