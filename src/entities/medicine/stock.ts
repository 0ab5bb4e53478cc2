import { findServerLog, listLocalLogs } from './logs'
import type { Medicine } from './medicine'
import type { OutboxEntry } from './outbox'

/** Returns the stock that the server will hold once it has this phone's unsent logs. */
export function computeLocalStock(medicine: Medicine, outboxEntries: OutboxEntry[]): number | null {
  if (medicine.pillsLeft === null) {
    return null
  }
  let stock = medicine.pillsLeft
  for (const log of listLocalLogs(medicine, outboxEntries).filter(({ isUnsent }) => isUnsent)) {
    const restoredQuantity = findServerLog(medicine, log.dueAt)?.subtractedStock ?? 0
    const takenQuantity = log.status === 'taken' ? log.dose : 0
    stock = Math.max(0, stock + restoredQuantity - takenQuantity)
  }
  return Number(stock.toFixed(2))
}

export function isStockLow({ pillsLeft, refillThreshold }: Medicine): boolean {
  return pillsLeft !== null && refillThreshold !== null && pillsLeft <= refillThreshold
}
