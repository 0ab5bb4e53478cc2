import { screen, waitFor } from '@testing-library/react-native'

import { buildRefusal } from '../../../dev/fixture-server/createFixtureApp'
import { fillField, pressButton, pressRadio, renderScreen } from '../../../test/renderScreen'

async function renderForm(metric) {
  const upload = jest.fn(() => ({ storedCount: 1, rejectedCount: 0 }))
  await renderScreen('ReadingForm', {
    params: { metric },
    routes: { 'POST /health-samples': upload },
    // It advances with the fake timers.
    device: { clock: { getNow: () => new Date() } },
  })
  return upload
}

it('sends a value in the chosen unit', async () => {
  const upload = await renderForm('glucose')
  await pressRadio('mmol/L')
  await fillField('Glucose (mmol/L)', '7,0')

  await pressButton('Save reading')

  await waitFor(() => expect(upload).toHaveBeenCalled())
  expect(upload.mock.lastCall[0].body.samples).toMatchObject([{ value: 7, unit: 'mmol/L', source: 'manual' }])
})

it('asks for the diastolic of a blood pressure', async () => {
  await renderForm('bloodPressure')
  await fillField('Systolic, upper (mmHg)', '122')

  await pressButton('Save reading')

  expect(await screen.findByText('Enter the reading as a number.')).toBeOnTheScreen()
})

it('stops asking for the diastolic after a change of metric', async () => {
  const upload = await renderForm('bloodPressure')
  await pressRadio('Weight')
  await fillField('Weight (kg)', '61.5')

  await pressButton('Save reading')

  await waitFor(() => expect(upload).toHaveBeenCalled())
})

it('does not save "8.000" as 8 steps', async () => {
  await renderForm('steps')
  await fillField('Number of steps', '8.000')

  await pressButton('Save reading')

  expect(await screen.findByText('Enter a whole number, with no decimal point.')).toBeOnTheScreen()
})

async function submitOutOfRangeValue() {
  const upload = await renderForm('spo2')
  upload.mockReturnValue(buildRefusal(422, 'reading_out_of_range', 'Enter a number from 30 to 100 %.'))
  await fillField('Blood oxygen (%)', '970')
  await pressButton('Save reading')
}

it('shows a refusal once', async () => {
  await submitOutOfRangeValue()

  expect(await screen.findAllByText('Enter a number from 30 to 100 %.')).toHaveLength(1)
})

it('keeps the typed value after a refusal', async () => {
  await submitOutOfRangeValue()

  await screen.findByRole('alert')
  expect(screen.getByDisplayValue('970')).toBeOnTheScreen()
})

it('retries with an identical sample, which the server stores once', async () => {
  const upload = await renderForm('weight')
  upload.mockReturnValueOnce(new Response('Bad Gateway', { status: 502 }))
  await fillField('Weight (kg)', '61.5')
  await pressButton('Save reading')

  await pressButton('Retry')

  await waitFor(() => expect(upload).toHaveBeenCalledTimes(2))
  expect(upload.mock.calls[1]).toEqual(upload.mock.calls[0])
})
