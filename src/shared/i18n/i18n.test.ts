import { ApiError } from '@/shared/api'

import { getErrorMessage } from './getErrorMessage'
import { i18n } from './i18n'
import { en } from './locales/en'
import { hi } from './locales/hi'

function mapToPlaceholders(value) {
  if (typeof value === 'string') {
    return new Set(value.match(/\{\{\w+\}\}/g))
  }
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, mapToPlaceholders(child)]))
}

afterEach(() => i18n.changeLanguage('en'))

it('uses the same placeholders in Hindi as in English', () => {
  expect(mapToPlaceholders(hi)).toEqual(mapToPlaceholders(en))
})

it('translates a refusal into Hindi by its errorCode', async () => {
  await i18n.changeLanguage('hi')

  const message = getErrorMessage(
    new ApiError(422, { errorCode: 'slot_below_min_lead_time', message: '', params: { hours: 3 } }),
  )

  expect(message).toBe('अभी से कम से कम 3 घंटे बाद का समय चुनें')
})

it('falls back to the message of the server for an unknown errorCode', async () => {
  await i18n.changeLanguage('hi')

  const message = getErrorMessage(new ApiError(409, { errorCode: 'added_later', message: 'Not today.', params: {} }))

  expect(message).toBe('Not today.')
})
