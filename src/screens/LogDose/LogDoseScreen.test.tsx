import { act, screen } from '@testing-library/react-native'

import { buildDoseLog, buildMedicine } from '../../../dev/fixture-server/builders/medicine'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen'

const LAST_NIGHT_LOG = buildDoseLog({ scheduleId: null, dueAt: '2027-01-10T22:00:00+05:30', dose: 2 })

/** Opens the form, and returns the spy of its request and a function that completes the time picker. */
async function renderForm(medicineFields = {}) {
  const routes = createMedicineRoutes([buildMedicine({ name: 'Dolo 650', schedules: [], ...medicineFields })])
  const putLog = jest.fn(routes['PUT /unscheduled-dose-logs'])
  const DatePicker = jest.fn(() => null)
  await renderScreen('LogDose', {
    params: { medicineId: 'medicine-1' },
    routes: { ...routes, 'PUT /unscheduled-dose-logs': putLog },
    device: { DatePicker },
  })

  async function pickTime(clockTime) {
    await pressButton(/^Time/)
    await act(() => DatePicker.mock.lastCall[0].onConfirm(new Date(`2027-01-11T${clockTime}+05:30`)))
  }
  return { putLog, pickTime }
}

async function saveForm() {
  await pressButton('Mark as taken')
  await screen.findByText(/^Last taken today/)
}

it('logs the typed quantity', async () => {
  const { putLog } = await renderForm()

  await fillField('Tablets taken', '1/2')
  await saveForm()

  expect(putLog.mock.lastCall[0].body).toMatchObject({ dose: 0.5, status: 'taken' })
})

it('logs the picked time', async () => {
  const { putLog, pickTime } = await renderForm()

  await pickTime('06:30')
  await saveForm()

  expect(putLog.mock.lastCall[0].body.dueAt).toBe('2027-01-11T01:00:00.000Z')
})

it('refuses a time in the future', async () => {
  const { pickTime } = await renderForm()

  await pickTime('09:01')
  await pressButton('Mark as taken')

  expect(await screen.findByText('Pick a time that has passed.')).toBeOnTheScreen()
})

it('refuses a quantity of 0', async () => {
  await renderForm()

  await fillField('Tablets taken', '0')
  await pressButton('Mark as taken')

  expect(await screen.findByText(/^Enter a dose above 0/)).toBeOnTheScreen()
})

it('asks before discarding a typed quantity', async () => {
  await renderForm()
  await fillField('Tablets taken', '2')

  await pressButton('Back')

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen()
})

it('says when the last dose was taken', async () => {
  await renderForm({ recentLogs: [LAST_NIGHT_LOG] })

  expect(await screen.findByText('Last taken yesterday, 10:00 pm')).toBeOnTheScreen()
})

it('prefills the quantity of the last dose', async () => {
  await renderForm({ recentLogs: [LAST_NIGHT_LOG] })

  expect(await screen.findByLabelText('Tablets taken')).toHaveDisplayValue('2')
})

it('leaves the first quantity of a syrup blank', async () => {
  await renderForm({ form: 'syrup', unit: 'ml' })

  expect(await screen.findByLabelText('Millilitres taken')).toHaveDisplayValue('')
})
