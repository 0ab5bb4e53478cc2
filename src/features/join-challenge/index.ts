export { ChallengeCard } from './ChallengeCard'
