import type { ResolverResult } from 'react-hook-form'

import { MAX_STOCK, parseQuantity, validateDose } from '@/entities/medicine'
import { i18n } from '@/shared/i18n'
import { formatNumber } from '@/shared/lib'

import type { MedicineFormValues } from './formValues'

function getDosesError(doses: MedicineFormValues['doses']): string | false {
  const quantityError = doses.map(({ quantity }) => validateDose(quantity)).find(Boolean)
  if (doses.length === 0) return i18n.t('schedule.timeRequired')
  if (quantityError !== undefined) return quantityError
  return new Set(doses.map(({ time }) => time)).size < doses.length && i18n.t('schedule.duplicateTime')
}

function getStockError(stock: string): string | false {
  const quantity = stock.trim() === '' ? 0 : parseQuantity(stock)
  if (quantity === null) return i18n.t('schedule.stockInvalid')
  return quantity > MAX_STOCK && i18n.t('schedule.tooLarge', { max: formatNumber(MAX_STOCK) })
}

/** A resolver, unlike field rules, also validates the step that is not mounted. */
export function validateMedicineForm(values: MedicineFormValues): ResolverResult<MedicineFormValues> {
  const { name, form, isScheduled, doses, weekdays, startDate, endDate, stock } = values
  const messages = {
    name: name.trim() === '' && i18n.t('medicine.nameRequired'),
    form: form === null && i18n.t('common.choiceRequired'),
    doses: isScheduled && getDosesError(doses),
    weekdays: isScheduled && weekdays.length === 0 && i18n.t('schedule.dayRequired'),
    endDate: isScheduled && endDate !== null && endDate < startDate && i18n.t('schedule.endBeforeStart'),
    stock: getStockError(stock),
  }
  const errors = Object.entries(messages).flatMap(([field, message]) =>
    message ? [[field, { type: 'validate', message }]] : [],
  )
  return errors.length === 0 ? { values, errors: {} } : { values: {}, errors: Object.fromEntries(errors) }
}
