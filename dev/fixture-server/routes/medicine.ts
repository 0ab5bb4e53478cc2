import type { Schemas } from '@/shared/api'

import { FIXTURE_NOW } from '../builders/account'
import { buildMedicine, buildRefillOrder, buildSchedule } from '../builders/medicine'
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

  function logDose(log: Schemas['DoseLogInput']) {
    for (const medicine of medicines) {
      const schedule = medicine.schedules.find(({ id }) => id === log.scheduleId)
      if (schedule !== undefined) {
        const otherLogs = medicine.recentLogs.filter(({ dueAt }) => dueAt !== log.dueAt)
        const savedLog = {
          ...log,
          medicineId: medicine.id,
          dose: schedule.dose,
          unit: schedule.unit,
          foodTiming: schedule.foodTiming,
        }
        return storeMedicine({ ...medicine, recentLogs: [...otherLogs, savedLog] })
      }
    }
    return buildRefusal(404, 'not_found', `No fixture has schedule ${log.scheduleId}.`)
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
    'PUT /dose-logs': ({ body }) => logDose(body),
    'GET /dose-logs': () => ({ items: [] }),
    'GET /adherence': () => ({ takenCount: 0, skippedCount: 0, missedCount: 0 }),
  }
}
