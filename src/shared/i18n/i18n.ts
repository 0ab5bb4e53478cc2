// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { en } from './locales/en'
import { hi } from './locales/hi'
import { refusals } from './locales/hi/refusals'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; refusals: typeof refusals }
  }
}

export const LANGUAGES = ['en', 'hi'] as const
export type Language = (typeof LANGUAGES)[number]

export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी' }

export const i18n = createInstance()

i18n.use(initReactI18next).init({
  lng: 'en',
  // English has no refusals namespace, so it shows the server's message.
  resources: { en: { translation: en }, hi: { translation: hi, refusals } },
  // React Native renders strings as text. Code that builds HTML escapes the translated string itself.
  interpolation: { escapeValue: false },
  initAsync: false,
})
