import { buildAccount, FIXTURE_NOW } from '../builders/account'
import { buildChallenge, buildCommunityProfile, buildLeaderboardRow } from '../builders/community'
import { buildPage, type FixtureRoutes } from '../createFixtureApp'

export function createCommunityRoutes(): FixtureRoutes {
  const profile = buildCommunityProfile()
  const neighbor = buildLeaderboardRow()
  let challenge = buildChallenge()

  function buildOwnRow() {
    const { displayName, tier, weekPoints } = profile
    const userId = buildAccount().id
    return buildLeaderboardRow({ userId, displayName: displayName ?? '', tier, weekPoints, rank: 2, isSelf: true })
  }

  return {
    'GET /community/profile': () => profile,
    'PUT /community/profile': ({ body }) => Object.assign(profile, body),
    'DELETE /community/profile': () => {
      profile.displayName = null
      return null
    },
    'GET /community/points': () =>
      buildPage([{ id: 'points-1', reason: 'dose_plan', points: 10, day: '2027-01-11', at: FIXTURE_NOW }]),
    'GET /community/feed': () =>
      buildPage([
        {
          id: 'feed-1',
          author: neighbor,
          isSelf: false,
          kind: 'step_goal',
          tier: null,
          challenge: null,
          at: FIXTURE_NOW,
        },
      ]),
    'GET /leaderboards': () => ({ items: [neighbor, buildOwnRow()] }),
    'GET /challenges': () => ({ items: [challenge] }),
    'POST /challenges/{challenge_id}/join': () => {
      challenge = buildChallenge({ isJoined: true, progress: 6240 })
      return null
    },
    'GET /cheers': () => buildPage([{ id: 'cheer-1', sender: neighbor, at: FIXTURE_NOW }]),
    'POST /cheers': () => {
      neighbor.isCheeredToday = true
      return null
    },
  }
}
