import type { Schemas } from '@/shared/api'

export type RefillOrder = Schemas['RefillResponse']

/** What the user is told: the state, with a pharmacy's refusal and a ready order in stock named separately. */
export function getRefillStatus(order: RefillOrder): RefillOrder['state'] | 'declined' | 'stocked' {
  if (order.isDeclined) return 'declined'
  return order.state === 'ready' && order.closedAt !== null ? 'stocked' : order.state
}

/** An order stays open until it is cancelled or added to stock. */
export function isOrderOpen(order: RefillOrder): boolean {
  return order.closedAt === null
}
