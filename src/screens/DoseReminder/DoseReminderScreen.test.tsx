import { screen } from '@testing-library/react-native'

import { buildMedicine, buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { pressButton, renderScreen } from '../../../test/renderScreen'

function renderReminder(medicineNames) {
  const medicines = medicineNames.map(name =>
    buildMedicine({ id: name, name, schedules: [buildSchedule({ id: name, times: ['08:30'] })] }),
  )
  return renderScreen('DoseReminder', {
    params: { memberId: 'member-self', dueAtMs: Date.parse('2027-01-11T08:30+05:30') },
    routes: createMedicineRoutes(medicines),
  })
}

it.each([
  ['Mark all as taken', 'Taken'],
  ['Skip all', 'Skipped'],
])('applies "%s" to every dose', async (buttonName, expectedStatus) => {
  await renderReminder(['Telma', 'Pan'])

  await pressButton(buttonName)

  expect(await screen.findAllByText(expectedStatus)).toHaveLength(2)
})

it('skips only the doses that are not logged', async () => {
  await renderReminder(['Telma', 'Pan'])
  await pressButton('Take Telma')

  await pressButton('Skip')

  expect(await screen.findAllByText('Skipped')).toHaveLength(1)
})

it('explains a reminder whose doses no longer exist', async () => {
  await renderReminder([])

  expect(await screen.findByText('Nothing to take')).toBeOnTheScreen()
})
