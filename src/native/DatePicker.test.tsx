import { render, screen } from '@testing-library/react-native'

import { i18n } from '@/shared/i18n'
import { darkTheme, lightTheme, ThemeContext } from '@/shared/theme'

import { DatePicker } from './DatePicker'

jest.mock('react-native-date-picker', () => 'NativeDatePicker')

const VALUE = new Date('2027-01-11T02:30:00Z')

function renderPicker(theme = lightTheme) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() }
  render(
    <ThemeContext value={theme}>
      <DatePicker mode="time" title="Time" confirmLabel="Done" cancelLabel="Cancel" value={VALUE} {...callbacks} />
    </ThemeContext>,
  )
  return callbacks
}

beforeEach(() => i18n.changeLanguage('en'))

it('opens on the value in IST', () => {
  renderPicker()

  expect(screen.root.props).toMatchObject({ open: true, date: VALUE, timeZoneOffsetInMinutes: 330 })
})

it('uses the language of the app', async () => {
  await i18n.changeLanguage('hi')

  renderPicker()

  expect(screen.root).toHaveProp('locale', 'hi-IN')
})

it('uses the theme of the app', () => {
  renderPicker(darkTheme)

  expect(screen.root).toHaveProp('theme', 'dark')
})

it('reports the confirmed instant unchanged', () => {
  const { onConfirm } = renderPicker()

  screen.root.props.onConfirm(VALUE)

  expect(onConfirm).toHaveBeenCalledWith(VALUE)
})

it('reports a cancellation', () => {
  const { onCancel } = renderPicker()

  screen.root.props.onCancel()

  expect(onCancel).toHaveBeenCalledTimes(1)
})
