import fc from 'fast-check'

import { parsePrescription } from './parsePrescription'

function parseOnlyMedicine(...lines: string[]) {
  const medicines = parsePrescription(lines)
  expect(medicines).toHaveLength(1)
  return medicines[0]
}

function listNames(...lines: string[]) {
  return parsePrescription(lines).map(({ name }) => name)
}

describe('name, strength and form', () => {
  it.each([
    ['3) Tab. Istamet 50/500 BD', 'Istamet', '50/500', 'tablet'],
    ['• Nexpro RD Capsule 1-0-0', 'Nexpro RD', null, 'capsule'],
    ['Velmotrin 25mg twice daily', 'Velmotrin', '25 mg', null],
    ['C. Pan-D OD', 'Pan-D', null, 'capsule'],
    ['Tab Telma H 40/12.5 mg OD', 'Telma H', '40/12.5 mg', 'tablet'],
    ['Syp. Calpol 250 mg/5 ml 5 ml QID', 'Calpol', '250 mg/5 ml', 'syrup'],
    ['Cap Uprise D3 60K weekly', 'Uprise D3', '60K', 'capsule'],
    ['Tab.Dolo650 SOS', 'Dolo', '650', 'tablet'],
    ['Crocin (paracetamol) Tablets IP 500 mg', 'Crocin', '500 mg', 'tablet'],
    ['Tab Glycomet 500 SR 0-0-1', 'Glycomet', '500 SR', 'tablet'],
    ['Inj Lantus 10 units at bedtime', 'Lantus', null, 'injection'],
    ['Refresh Tears eye drops QID', 'Refresh Tears', null, 'drops'],
    ['| 1 | Azithral 250 | 1-0-0 | 3 days |', 'Azithral', '250', null],
    ['Tab Calcium with Vitamin D3 500 mg', 'Calcium with Vitamin D3', '500 mg', 'tablet'],
    ['Cap Sleep Well HS', 'Sleep Well', null, 'capsule'],
    ['Tab A to Z NS OD', 'A to Z NS', null, 'tablet'],
  ])('reads "%s"', (line, name, strength, form) => {
    expect(parseOnlyMedicine(line)).toMatchObject({ name, strength, form })
  })

  it('splits medicines that share a line', () => {
    expect(listNames('Rx: Tab Allegra 120 HS, Cap Omez 20 OD')).toEqual(['Allegra', 'Omez'])
  })
})

describe('times', () => {
  it.each([
    ['1-0-1', ['08:00', '21:00']],
    ['- 1-0-0', ['08:00']],
    ['1 – 0 – 0 – 1', ['08:00', '22:00']],
    ['l-O-l', ['08:00', '21:00']],
    ['OD', ['08:00']],
    ['b.d.', ['08:00', '21:00']],
    ['TDS', ['08:00', '14:00', '21:00']],
    ['QID', ['08:00', '13:00', '18:00', '22:00']],
    ['HS', ['21:00']],
    ['once daily at bedtime', ['21:00']],
    ['after lunch and dinner', ['14:00', '21:00']],
    ['every 8 hours', ['06:00', '14:00', '22:00']],
    ['every morning, avoid milk at night', ['08:00']],
    ['OD. Come back on Monday', ['08:00']],
    ['at 7:30 am', ['07:30']],
    ['twice a day for a week', ['08:00', '21:00']],
  ])('reads "%s"', (directions, expected) => {
    expect(parseOnlyMedicine(`Tab Velmotrin 2 ${directions}`).times).toEqual(expected)
  })

  it.each(['once a week', '0-1-0 weekly', 'OD every Sunday', '1 tab twice weekiy'])(
    'never makes "%s" daily',
    directions => {
      expect(parseOnlyMedicine(`Tab Methotrexate 7.5 mg ${directions}`)).toMatchObject({
        recurrence: 'weekly',
        times: [],
      })
    },
  )

  it.each([
    'SOS',
    'TDS if needed',
    '8 hourly if fever',
    '1-0-1 TDS',
    'BD for 3 days then OD',
    'OD on alternate days',
    'every 4-6 hours',
    'once a month',
  ])('leaves the times of "%s" blank', directions => {
    expect(parseOnlyMedicine(`Tab Velmotrin 20 mg ${directions}`).times).toEqual([])
  })

  it('does not read the opening hours in a footer', () => {
    expect(parseOnlyMedicine('Tab Rosuvas 10', 'Timing: Mon-Sat 10 am to 2 pm').recurrence).toBe('unknown')
  })
})

describe('other directions', () => {
  it.each([
    ['½-0-½', [0.5, 0.5]],
    ['14-0-10', [14, 10]],
    ['1/2 tab BD', [0.5, 0.5]],
    ['1-2 tabs BD', [null, null]],
    ['1 1/2 tab BD', [null, null]],
    ['BD, 10 tablets', [null, null]],
  ])('reads the doses of "%s"', (directions, expected) => {
    expect(parseOnlyMedicine(`Velmotrin 20 mg ${directions}`).doses).toEqual(expected)
  })

  it.each([
    ['x 5 days', 5],
    ['5d', 5],
    ['2 wks', 14],
    ['3M', 90],
    ['for one week', 7],
    ['5/7', 5],
    ['for 3-5 days', null],
    ['and come back after 10 days', null],
  ])('reads the duration of "%s"', (directions, expected) => {
    expect(parseOnlyMedicine(`Tab Velmotrin 20 mg 1-0-1 ${directions}`).durationDays).toBe(expected)
  })

  it('reads directions on the following lines', () => {
    expect(parseOnlyMedicine('Rx', 'Velmotrin', '20 mg', '1-0-0', 'On an empty stomach', '10 days')).toMatchObject({
      times: ['08:00'],
      strength: '20 mg',
      foodTiming: 'before_food',
      durationDays: 10,
    })
  })

  it('does not attach advice to the medicine above it', () => {
    expect(parseOnlyMedicine('Tab Allegra 120 mg', 'Steam inhalation thrice daily').times).toEqual([])
  })
})

describe('confidence', () => {
  it('keeps a misread name as printed, flags it and suggests the likely one', () => {
    expect(parseOnlyMedicine('Tab. Te1ma 40 OD')).toMatchObject({
      name: 'Te1ma',
      suggestedName: 'Telma',
      isLowConfidence: true,
    })
  })

  it.each(['Prednisone', 'Telmi'])('suggests no other medicine for %s', name => {
    expect(parseOnlyMedicine(`Tab ${name} 10 mg OD`).suggestedName).toBeNull()
  })

  it('flags an unknown name with nothing to support it', () => {
    expect(parseOnlyMedicine('Tab Velmotrin').isLowConfidence).toBe(true)
  })

  it('does not flag a complete line', () => {
    expect(parseOnlyMedicine('Tab Velmotrin 20 mg 1-0-1').isLowConfidence).toBe(false)
  })
})

describe('text that names no medicine to take', () => {
  it.each([
    ['a letterhead', ['Gulmohar Clinic', 'Dr. T. Ramesh, MD', 'Morning 9 am to 1 pm']],
    ['vitals', ['BP 130/80', 'Wt 70 kg', 'T. Bilirubin 1.2 mg/dl']],
    ['a diagnosis', ['Diagnosis:', 'Fever at night x 3 days']],
    ['lab tests', ['Investigations', '1. Vitamin D3', '2. Fasting insulin']],
    ['advice', ['Advice:', 'Milk twice daily', 'Salt 5 g per day']],
    ['a stopped medicine', ['Stop Tab Ecosprin 75 OD']],
    ['an allergy', ['Allergic to Amoxicillin 500 mg']],
    ['a bill', ['Tax invoice', 'Item Batch MRP', 'Dolo 650 mg Tab B2291 33.60']],
    ['a lab report', ['Specimen: serum', 'Name Result Reference range', 'Phenytoin 14 mcg/ml 10-20']],
  ])('yields no rows for %s', (_description, lines) => {
    expect(listNames(...lines)).toEqual([])
  })

  it('yields no row for the composition under a brand', () => {
    expect(listNames('1. Tab Combiflam 1-0-1', 'Ibuprofen 400 mg + Paracetamol 325 mg')).toEqual(['Combiflam'])
  })
})

it('never throws on arbitrary text', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('Tab', 'Rx', '1-0-1', '500 mg', '½', '(', '/', 'x', 'for', 'days', 'constructor', 'every', '1.'),
  )
  const line = fc.array(fragment).map(fragments => fragments.join(' '))

  const property = fc.property(fc.array(line), lines => {
    expect(() => parsePrescription(lines)).not.toThrow()
  })

  fc.assert(property, { seed: 1, numRuns: 1000 })
})
