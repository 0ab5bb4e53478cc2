import { screen } from '@testing-library/react-native'

import { buildMedicine, buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { renderScreen } from '../../../test/renderScreen'

async function renderCourse(endDate) {
  const medicine = buildMedicine({ schedules: [buildSchedule({ startDate: '2027-01-05', endDate })] })
  await renderScreen('MedicineDetail', {
    params: { medicineId: medicine.id },
    routes: createMedicineRoutes([medicine]),
  })
  await screen.findByRole('heading', { name: 'Stock' })
}

it("offers a refill on a course's last day", async () => {
  await renderCourse('2027-01-11')

  expect(screen.getByRole('button', { name: 'Refill' })).toBeOnTheScreen()
})

it('offers no refill for a finished course', async () => {
  await renderCourse('2027-01-10')

  expect(screen.queryByRole('button', { name: 'Refill' })).toBeNull()
})
