export { createSeenTierStore } from './seenTierStore'
export { TierCelebration } from './TierCelebration'
