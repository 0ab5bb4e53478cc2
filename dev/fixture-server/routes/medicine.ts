import type { Schemas } from '@/shared/api'

import { FIXTURE_NOW } from '../builders/account'
import { buildDoseLog, buildMedicine, buildRefillOrder, buildSchedule } from '../builders/medicine'
import { buildRefusal, findById, type FixtureRoutes } from '../createFixtureApp'

type Medicine = Schemas['MedicineResponse']

function createRefillRoutes(): FixtureRoutes {
  let orders: Schemas['RefillResponse'][] = []

  function storeOrder(changes: Partial<Schemas['RefillResponse']>) {
    const order = buildRefillOrder(changes)
    orders = [order]
    return order
  }

  return {
    'GET /refills': () => ({ items: orders }),
    'POST /refills': ({ body }) => storeOrder({ medicineId: body.medicineId }),
    'POST /refills/{refill_id}/cancel': () => storeOrder({ ...orders[0], state: 'cancelled', closedAt: FIXTURE_NOW }),
    'POST /refills/{refill_id}/add-to-stock': () => storeOrder({ ...orders[0], state: 'ready', closedAt: FIXTURE_NOW }),
  }
}

export function createMedicineRoutes(initialMedicines: Medicine[] = []): FixtureRoutes {
  let medicines = initialMedicines

  function storeMedicine(medicine: Medicine): Medicine {
    medicines = [...medicines.filter(({ id }) => id !== medicine.id), medicine]
    return medicine
  }

  function updateMedicine(id: string | undefined, getChanges: (medicine: Medicine) => Partial<Medicine>) {
    const medicine = findById(medicines, id)
    return medicine instanceof Response ? medicine : storeMedicine({ ...medicine, ...getChanges(medicine) })
  }

  function parseInput({ schedules = [], ...fields }: Schemas['MedicineUpdate']): Partial<Medicine> {
    return { ...fields, schedules: schedules.map(schedule => buildSchedule({ ...schedule, id: crypto.randomUUID() })) }
  }

  function setActive(id: string | undefined, active: boolean) {
    return updateMedicine(id, ({ schedules }) => ({
      active,
      schedules: schedules.map(schedule => ({ ...schedule, effectiveUntil: active ? null : FIXTURE_NOW })),
    }))
  }

  function storeLog(log: Schemas['DoseLogResponse']) {
    return updateMedicine(log.medicineId, ({ recentLogs, unit }) => ({
      recentLogs: [...recentLogs.filter(({ dueAt }) => Date.parse(dueAt) !== Date.parse(log.dueAt)), { ...log, unit }],
    }))
  }

  function logScheduledDose(input: Schemas['DoseLogInput']) {
    for (const { id: medicineId, schedules } of medicines) {
      const schedule = schedules.find(({ id }) => id === input.scheduleId)
      if (schedule !== undefined) {
        return storeLog(buildDoseLog({ ...input, medicineId, dose: schedule.dose, foodTiming: schedule.foodTiming }))
      }
    }
    return buildRefusal(404, 'not_found', `No fixture has schedule ${input.scheduleId}.`)
  }

  const { qty, pharmacy } = buildRefillOrder()
  return {
    ...createRefillRoutes(),
    'GET /refill-defaults': () => ({ items: medicines.map(({ id }) => ({ medicineId: id, qty, pharmacy })) }),
    'GET /medicines': () => ({ items: medicines }),
    'POST /medicines': ({ body }) => storeMedicine(buildMedicine({ ...parseInput(body), id: crypto.randomUUID() })),
    'PUT /medicines/{medicine_id}': ({ body, params }) => updateMedicine(params.medicine_id, () => parseInput(body)),
    'POST /medicines/{medicine_id}/pause': ({ params }) => setActive(params.medicine_id, false),
    'POST /medicines/{medicine_id}/resume': ({ params }) => setActive(params.medicine_id, true),
    'DELETE /medicines/{medicine_id}': ({ params }) => {
      medicines = medicines.filter(({ id }) => id !== params.medicine_id)
      return null
    },
    'PUT /dose-logs': ({ body }) => logScheduledDose(body),
    'PUT /unscheduled-dose-logs': ({ body }) => storeLog(buildDoseLog({ ...body, scheduleId: null })),
    'GET /dose-logs': () => ({ items: [] }),
    'GET /adherence': () => ({ takenCount: 0, skippedCount: 0, missedCount: 0 }),
  }
}
