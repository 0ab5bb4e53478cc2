import { screen } from '@testing-library/react-native'

import { FIXTURE_NOW } from '../../../dev/fixture-server/builders/account'
import { buildMedicine, buildRefillOrder } from '../../../dev/fixture-server/builders/medicine'
import { buildChemist } from '../../../dev/fixture-server/builders/provider'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { pressButton, pressRadio, renderTab } from '../../../test/renderScreen'

function renderLowStock(routes = {}) {
  return renderTab('Medicines', { routes: { ...createMedicineRoutes([buildMedicine({ pillsLeft: 5 })]), ...routes } })
}

it('orders again from a cancelled order', async () => {
  await renderLowStock()
  await pressButton('Refill')
  await pressButton(/Order sent/)
  await pressButton('Cancel order')
  await pressButton('Yes, cancel it')

  await pressButton('Order again')

  expect(await screen.findByRole('button', { name: 'Cancel order' })).toBeOnTheScreen()
})

it('orders from another pharmacy after a declined order', async () => {
  const declinedOrder = buildRefillOrder({ state: 'cancelled', isDeclined: true, closedAt: FIXTURE_NOW })
  const createRefill = jest.fn(() => buildRefillOrder())
  await renderLowStock({
    'GET /refills': () => ({ items: [declinedOrder] }),
    'GET /providers': () => buildPage([buildChemist({ id: 'chemist-2', name: 'Tulsi Pharmacy' })]),
    'POST /refills': createRefill,
  })
  await pressButton(/couldn't fill this order/)

  await pressButton('Change quantity or pharmacy')
  await pressButton(/^Pharmacy for refills/)
  await pressRadio(/Tulsi Pharmacy/)
  await pressButton('Send order')

  expect(createRefill.mock.lastCall[0].body.pharmacyId).toBe('chemist-2')
})
