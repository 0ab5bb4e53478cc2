import { buildDoseLog, buildMedicine } from '../../../dev/fixture-server/builders/medicine'
import { computeLocalStock, isStockLow } from './stock'

const DUE_AT = '2027-01-11T20:00:00+05:30'
const ACTION_AT = '2027-01-11T20:05:00+05:30'

function buildEntry({ state = 'unsent', ...logFields } = {}) {
  const log = { scheduleId: 'schedule-1', dueAt: DUE_AT, status: 'taken', at: ACTION_AT, ...logFields }
  return { medicineId: 'medicine-1', log, state }
}

it('subtracts an unsent taken dose', () => {
  expect(computeLocalStock(buildMedicine({ pillsLeft: 20 }), [buildEntry()])).toBe(19)
})

it.each([{ status: 'skipped' }, { status: 'undone' }, { state: 'refused' }, { state: 'sent' }])(
  'subtracts nothing for an entry with %p',
  entryFields => {
    expect(computeLocalStock(buildMedicine({ pillsLeft: 20 }), [buildEntry(entryFields)])).toBe(20)
  },
)

it('does not subtract a dose again when only its response was lost', () => {
  const medicine = buildMedicine({ pillsLeft: 19, recentLogs: [buildDoseLog({ dueAt: DUE_AT, at: ACTION_AT })] })

  expect(computeLocalStock(medicine, [buildEntry()])).toBe(19)
})

it('restores on an unsent undo only what the server subtracted', () => {
  const serverLog = buildDoseLog({ dueAt: DUE_AT, at: DUE_AT, subtractedStock: 0.5 })
  const medicine = buildMedicine({ pillsLeft: 0, recentLogs: [serverLog] })

  expect(computeLocalStock(medicine, [buildEntry({ status: 'undone' })])).toBe(0.5)
})

it('never falls below 0', () => {
  expect(computeLocalStock(buildMedicine({ pillsLeft: 0.5 }), [buildEntry()])).toBe(0)
})

it('rounds to two decimals', () => {
  expect(computeLocalStock(buildMedicine({ pillsLeft: 1.1 }), [buildEntry()])).toBe(0.1)
})

it('leaves uncounted stock null', () => {
  expect(computeLocalStock(buildMedicine({ pillsLeft: null }), [buildEntry()])).toBeNull()
})

it.each([
  [5, 5, true],
  [0, 5, true],
  [5.5, 5, false],
  [null, 5, false],
  [0, null, false],
])('with pillsLeft=%p and refillThreshold=%p, isStockLow is %p', (pillsLeft, refillThreshold, expected) => {
  expect(isStockLow(buildMedicine({ pillsLeft, refillThreshold }))).toBe(expected)
})
