import type { Schemas } from '@/shared/api'

export function buildCommunityProfile(
  overrides: Partial<Schemas['CommunityProfileResponse']> = {},
): Schemas['CommunityProfileResponse'] {
  return {
    displayName: 'Asha K.',
    totalPoints: 490,
    weekPoints: 10,
    tier: 'Starter',
    weekCheerCount: 1,
    tiers: [
      { tier: 'Starter', minPoints: 0 },
      { tier: 'Active', minPoints: 500 },
      { tier: 'Achiever', minPoints: 2000 },
      { tier: 'Champion', minPoints: 5000 },
      { tier: 'Legend', minPoints: 10_000 },
    ],
    awardRules: [
      { reason: 'dose_plan', points: 10 },
      { reason: 'step_goal', points: 20 },
      { reason: 'challenge', points: 100 },
    ],
    stepGoal: 8000,
    ...overrides,
  }
}

export function buildLeaderboardRow(
  overrides: Partial<Schemas['LeaderboardRowResponse']> = {},
): Schemas['LeaderboardRowResponse'] {
  return {
    userId: 'user-farah',
    displayName: 'Farah K.',
    tier: 'Active',
    isCheeredToday: false,
    rank: 1,
    weekPoints: 20,
    isSelf: false,
    ...overrides,
  }
}

export function buildChallenge(overrides: Partial<Schemas['ChallengeResponse']> = {}): Schemas['ChallengeResponse'] {
  return {
    id: 'challenge-weekly',
    title: '50,000 steps in a week',
    metric: 'steps',
    target: 50_000,
    isWeekly: true,
    startsAt: '2027-01-10T18:30:00Z',
    endsAt: '2027-01-17T18:30:00Z',
    daysLeft: 7,
    points: 100,
    isJoined: false,
    progress: 0,
    completed: false,
    ...overrides,
  }
}
