// The Android and iOS projects repeat some of the app's values. These tests keep the copies equal.
import { existsSync, readFileSync } from 'node:fs'

import { i18n } from '@/shared/i18n'
import { darkTheme, fontFamily, lightTheme } from '@/shared/theme'

const ANDROID_DIRECTORY = 'android/app/src/main'

it.each([
  ['en', 'raw'],
  ['hi', 'raw-hi'],
])('shows Health Connect the privacy statement of the %s locale', (language, resourceDirectory) => {
  const { title, ...topics } = i18n.t('privacy', { lng: language, returnObjects: true })
  const expectedLines = [
    `<h1>${i18n.t('common.appName', { lng: language })} · ${title}</h1>`,
    ...Object.values(topics).flatMap(topic => [`<h4>${topic.title}</h4>`, `<p>${topic.text}</p>`]),
  ]

  const html = readFileSync(`${ANDROID_DIRECTORY}/res/${resourceDirectory}/privacy_statement.html`, 'utf8')

  expect(html.trim().split('\n')).toEqual(expectedLines)
})

it.each([
  ['values', lightTheme],
  ['values-night', darkTheme],
])('gives the Android window the background of the theme in %s', (resourceDirectory, { colors }) => {
  const xml = readFileSync(`${ANDROID_DIRECTORY}/res/${resourceDirectory}/colors.xml`, 'utf8')

  expect(xml).toContain(`<color name="app_background">${colors.background}</color>`)
})

it.each(Object.values(fontFamily))('links the font %s on both platforms', fontName => {
  expect(existsSync(`${ANDROID_DIRECTORY}/assets/fonts/${fontName}.ttf`)).toBe(true)
  expect(readFileSync('ios/Kushal/Info.plist', 'utf8')).toContain(`<string>${fontName}.ttf</string>`)
})
