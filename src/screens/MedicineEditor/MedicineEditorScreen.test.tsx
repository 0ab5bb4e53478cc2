import { screen } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import { buildMedicine, buildSchedule } from '../../../dev/fixture-server/builders/medicine'
import { buildChemist, buildLocation } from '../../../dev/fixture-server/builders/provider'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { createMedicineRoutes } from '../../../dev/fixture-server/routes/medicine'
import { fillField, pressButton, pressRadio, renderScreen } from '../../../test/renderScreen'

const DRAFT = {
  name: 'Glycomet',
  form: 'tablet',
  doses: [{ time: '08:00', quantity: 1 }],
  weekdays: [1, 2, 3, 4, 5, 6, 7],
}

/** Opens the editor, and returns the services and the bodies of the save requests. */
async function renderEditor(params, medicines = [], routes = {}) {
  const savedBodies = []
  function saveMedicine({ body }) {
    savedBodies.push(body)
    return buildMedicine({ name: body.name })
  }
  const services = await renderScreen('MedicineEditor', {
    params: { memberId: 'member-self', ...params },
    routes: {
      ...createMedicineRoutes(medicines),
      'POST /medicines': saveMedicine,
      'PUT /medicines/{medicine_id}': saveMedicine,
      ...routes,
    },
  })
  return { services, savedBodies }
}

async function saveForm() {
  await pressButton(/^Save/)
  await screen.findByText('Get a reminder for every dose')
}

it.each(['.5', '0,5', '1/2', '½'])('saves a dose typed as %p as 0.5', async text => {
  const { savedBodies } = await renderEditor({ drafts: [DRAFT] })

  await fillField('Dose at 8:00 am', text)
  await saveForm()

  expect(savedBodies[0].schedules[0].dose).toBe(0.5)
})

it.each(['0', '-1', 'abc'])('refuses a dose typed as %p', async text => {
  const { savedBodies } = await renderEditor({ drafts: [DRAFT] })

  await fillField('Dose at 8:00 am', text)
  await pressButton('Save and remind me')

  expect(await screen.findByText(/^Enter a dose above 0/)).toBeOnTheScreen()
  expect(savedBodies).toEqual([])
})

it('reads back 14 units in the morning and 10 at night', async () => {
  await renderEditor({})
  await fillField('Medicine name', 'Mixtard')
  await pressRadio('Injection')
  await pressButton('Continue')

  await fillField('Dose at 8:00 am', '14')
  await pressButton('Add a time')
  await fillField('Dose at 8:00 pm', '10')

  expect(await screen.findByText('14 units at 8:00 am and 10 units at 8:00 pm, daily')).toBeOnTheScreen()
})

it('lists an added time in clock order', async () => {
  await renderEditor({ drafts: [DRAFT] })

  await pressButton('Add a time')
  await pressButton('Add a time')

  expect(screen.getAllByRole('button', { name: /^Change time/ })[1]).toHaveTextContent('2:00 pm')
})

it('clears the default dose when the form changes to syrup', async () => {
  await renderEditor({})
  await fillField('Medicine name', 'Ascoril')

  await pressRadio('Syrup')
  await pressButton('Continue')

  expect(await screen.findByLabelText('Dose at 8:00 am')).toHaveDisplayValue('')
})

it('clears a dose in units when the form changes to tablet', async () => {
  await renderEditor({ drafts: [{ ...DRAFT, form: 'injection', doses: [{ time: '08:00', quantity: 14 }] }] })
  await pressButton(/^Glycomet/)

  await pressRadio('Tablet')
  await pressButton('Continue')

  expect(await screen.findByLabelText('Dose at 8:00 am')).toHaveDisplayValue('')
})

describe('on a narrow screen', () => {
  const defaultSize = Dimensions.get('window')
  beforeAll(() => Dimensions.set({ screen: defaultSize, window: { ...defaultSize, width: 320, fontScale: 1 } }))
  afterAll(() => Dimensions.set({ screen: defaultSize, window: defaultSize }))

  it('gives the unit a field of its own', async () => {
    await renderEditor({ drafts: [DRAFT] })

    expect(await screen.findByText('Dose unit')).toBeOnTheScreen()
  })
})

it('counts the first day in the duration of a draft', async () => {
  await renderEditor({ drafts: [{ ...DRAFT, durationDays: 5 }] })

  expect(await screen.findByText('15 Jan · 5 days')).toBeOnTheScreen()
})

it('leaves the unknown dose of a draft blank', async () => {
  await renderEditor({ drafts: [{ name: 'Glycomet', form: 'tablet', doses: [{ time: '08:00' }] }] })

  expect(await screen.findByLabelText('Dose at 8:00 am')).toHaveDisplayValue('')
})

it('steps a blank dose to one whole tablet', async () => {
  await renderEditor({ drafts: [{ ...DRAFT, doses: [{ time: '08:00' }] }] })

  await pressButton('Increase the dose at 8:00 am')

  expect(screen.getByLabelText('Dose at 8:00 am')).toHaveDisplayValue('1')
})

it('offers end dates from today for a course that has started', async () => {
  const medicine = buildMedicine({ schedules: [buildSchedule({ startDate: '2027-01-01' })] })
  await renderEditor({ medicineId: medicine.id }, [medicine])

  await pressButton(/^Ends/)

  expect(await screen.findByRole('radio', { name: '13 Jan · 13 days' })).toBeOnTheScreen()
})

it('selects no weekday for a draft that names none', async () => {
  await renderEditor({ drafts: [{ ...DRAFT, weekdays: undefined }] })

  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(7)
})

it('steps to the next draft after saving one', async () => {
  await renderEditor({ drafts: [DRAFT, { ...DRAFT, name: 'Pan 40' }] })
  await screen.findByText('1 of 2')

  await pressButton('Save and remind me')

  expect(await screen.findByText('Pan 40')).toBeOnTheScreen()
})

it('does not save a skipped draft', async () => {
  const { savedBodies } = await renderEditor({ drafts: [DRAFT, { ...DRAFT, name: 'Pan 40' }] })

  await pressButton('Skip this one')
  await saveForm()

  expect(savedBodies).toMatchObject([{ name: 'Pan 40' }])
})

it('preselects the nearest chemist', async () => {
  const { savedBodies } = await renderEditor({ drafts: [DRAFT] })

  await saveForm()

  expect(savedBodies[0].pharmacyId).toBe(buildChemist().id)
})

describe("when the member's latest medicine has a pharmacy", () => {
  function renderWithDefaultPharmacy(pharmacy) {
    return renderEditor({ drafts: [DRAFT] }, [buildMedicine({ pharmacyId: 'chemist-delhi' })], {
      'GET /refill-defaults': () => ({ items: [{ medicineId: 'medicine-1', qty: 30, pharmacy }] }),
    })
  }

  it('preselects that pharmacy', async () => {
    const { savedBodies } = await renderWithDefaultPharmacy(buildChemist({ id: 'chemist-delhi' }))

    await saveForm()

    expect(savedBodies[0].pharmacyId).toBe('chemist-delhi')
  })

  it('preselects the nearest chemist if that pharmacy is no longer verified', async () => {
    const { savedBodies } = await renderWithDefaultPharmacy(null)

    await saveForm()

    expect(savedBodies[0].pharmacyId).toBe(buildChemist().id)
  })
})

it('lists the chemists near a saved address in another city', async () => {
  const location = buildLocation({ label: "Papa's flat", city: 'Delhi', lat: 28.6, lng: 77.2 })
  await renderEditor({}, [], {
    'GET /saved-locations': () => ({ items: [buildLocation(), location] }),
    'GET /providers': ({ params }) =>
      buildPage(Number(params.lat) === location.lat ? [buildChemist({ name: 'Lajpat Medicos' })] : []),
  })
  await pressButton(buildChemist().name)

  await pressButton(/^Papa's flat/)

  expect(await screen.findByRole('radio', { name: /Lajpat Medicos/ })).toBeOnTheScreen()
})

it('asks for the notification permission at the first save', async () => {
  const { services } = await renderEditor({ drafts: [DRAFT] })
  await saveForm()

  await pressButton('Allow reminders')

  expect(services.device.notifications.requestPermission).toHaveBeenCalledTimes(1)
})

it('omits an unchanged stock from an edit', async () => {
  const { savedBodies } = await renderEditor({ medicineId: 'medicine-1' }, [buildMedicine()])

  await fillField('Dose at 8:00 pm', '2')
  await saveForm()

  expect(savedBodies[0]).not.toHaveProperty('pillsLeft')
})

it("says that new times start tomorrow once one of today's doses is due", async () => {
  await renderEditor({ medicineId: 'medicine-1' }, [
    buildMedicine({ schedules: [buildSchedule({ times: ['08:00'] })] }),
  ])

  await pressButton('Add a time')

  expect(await screen.findByText('The new times start tomorrow')).toBeOnTheScreen()
})
