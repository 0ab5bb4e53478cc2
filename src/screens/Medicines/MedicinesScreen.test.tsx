import { screen } from '@testing-library/react-native'

import { buildMedicine, buildRefillOrder, buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { buildChemist } from '../../../dev/fixture-server/builders/provider'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { pressButton, pressRadio, renderTab } from '../../../test/renderScreen'

const LOW_STOCK = { pillsLeft: 5 }

function renderMedicine(overrides, routes = {}) {
  return renderTab('Medicines', { routes: { ...createMedicineRoutes([buildMedicine(overrides)]), ...routes } })
}

it('says what one tap on Refill orders', async () => {
  await renderMedicine(LOW_STOCK)

  expect(await screen.findByText('Order 30 tablets from Om Sai Medical')).toBeOnTheScreen()
})

it('orders the quantity that the prompt shows', async () => {
  const createRefill = jest.fn(() => buildRefillOrder())
  await renderMedicine(LOW_STOCK, { 'POST /refills': createRefill })
  await screen.findByText(/^Order 30 tablets/)

  await pressButton('Refill')

  expect(createRefill.mock.lastCall[0].body.qty).toBe(30)
})

it('asks for a pharmacy when the medicine and the member have none', async () => {
  const createRefill = jest.fn(() => buildRefillOrder())
  await renderMedicine(LOW_STOCK, {
    'GET /refill-defaults': () => ({ items: [{ medicineId: 'medicine-1', qty: 30, pharmacy: null }] }),
    'POST /refills': createRefill,
  })
  await screen.findByText('Choose a pharmacy and order 30 tablets')

  await pressButton('Refill')
  await pressRadio(new RegExp(buildChemist().name))

  expect(createRefill.mock.lastCall[0].body.pharmacyId).toBe(buildChemist().id)
})

it('lists a medicine without a schedule as when needed', async () => {
  await renderMedicine({ schedules: [] })

  expect(await screen.findByText('When needed')).toBeOnTheScreen()
})

it('moves a finished course to Past', async () => {
  await renderMedicine({ schedules: [buildSchedule({ startDate: '2027-01-05', endDate: '2027-01-10' })] })

  expect(await screen.findByRole('heading', { name: 'Past' })).toBeOnTheScreen()
})

it('shows the last day of a finished course', async () => {
  await renderMedicine({ schedules: [buildSchedule({ startDate: '2027-01-05', endDate: '2027-01-09' })] })

  expect(await screen.findByText('Ended Sat, 9 Jan')).toBeOnTheScreen()
})

it("names the unit of a syrup's stock", async () => {
  await renderMedicine({ form: 'syrup', unit: 'ml', pillsLeft: 30 })

  expect(await screen.findByText('30 ml left')).toBeOnTheScreen()
})

it('offers Retry when the medicines cannot be loaded', async () => {
  await renderMedicine({}, { 'GET /medicines': () => new Response(null, { status: 503 }) })

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen()
})
