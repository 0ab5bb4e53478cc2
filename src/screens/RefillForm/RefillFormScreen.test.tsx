import { screen } from '@testing-library/react-native'

import { buildMedicine, buildRefillOrder } from '../../../dev/fixture-server/builders/medicine'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen'

const medicine = buildMedicine({ pillsLeft: 5 })

function renderForm(routes = {}) {
  return renderScreen('RefillForm', {
    params: { medicineId: medicine.id },
    routes: { ...createMedicineRoutes([medicine]), ...routes },
  })
}

function renderFormWithoutPharmacy() {
  return renderForm({
    'GET /refill-defaults': () => ({ items: [{ medicineId: medicine.id, qty: 45, pharmacy: null }] }),
    'GET /providers': () => buildPage([]),
  })
}

it('opens with the quantity of a one-tap order', async () => {
  await renderFormWithoutPharmacy()

  expect(await screen.findByDisplayValue('45')).toBeOnTheScreen()
})

it.each(['90', ' ९० '])('orders 90 tablets for "%s"', async text => {
  const createRefill = jest.fn(() => buildRefillOrder())
  await renderForm({ 'POST /refills': createRefill })
  await fillField('Tablets to order', text)

  await pressButton('Send order')

  expect(createRefill.mock.lastCall[0].body.qty).toBe(90)
})

it.each(['', '0', '1.5', 'abc'])('refuses the quantity "%s"', async text => {
  await renderFormWithoutPharmacy()
  await screen.findByDisplayValue('45')
  await fillField('Tablets to order', text)

  await pressButton('Send order')

  expect(await screen.findByText('Enter a whole number, such as 30.')).toBeOnTheScreen()
})

it('requires a pharmacy', async () => {
  await renderFormWithoutPharmacy()

  await pressButton('Send order')

  expect(await screen.findByText('Choose one.')).toBeOnTheScreen()
})

it('leads to Nearby when the area has no chemist', async () => {
  await renderFormWithoutPharmacy()
  await pressButton('Pharmacy for refills')

  await pressButton('Search nearby')

  expect(await screen.findByRole('heading', { name: 'Nearby' })).toBeOnTheScreen()
})
