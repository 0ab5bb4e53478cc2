import { act, screen } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { buildCommunityProfile, buildLeaderboardRow } from '../../../dev/fixture-server/builders/community'
import { buildRefusal } from '../../../dev/fixture-server/createFixtureApp'
import { fillField, pressButton, pressRadio, renderTab } from '../../../test/renderScreen'

function renderWithProfile(profile) {
  return renderTab('Community', { routes: { 'GET /community/profile': () => profile } })
}

it.each([
  [{ totalPoints: 1340, tier: 'Active' }, '660 points to Achiever'],
  [{ totalPoints: 10_000, tier: 'Legend' }, "You've reached the top tier"],
])('describes the progress of %j', async (overrides, expectedText) => {
  await renderWithProfile(buildCommunityProfile(overrides))

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it('does not celebrate the tier that the user signed in with', async () => {
  await renderWithProfile(buildCommunityProfile({ totalPoints: 510, tier: 'Active' }))

  await screen.findByText('Active tier')

  expect(screen.queryByText("You've reached Active")).toBeNull()
})

async function renderTierChange() {
  const profile = buildCommunityProfile()
  const { queryClient } = await renderWithProfile(profile)
  await screen.findByText('Starter tier')
  Object.assign(profile, { totalPoints: 510, tier: 'Active' })
  await act(() => queryClient.invalidateQueries({ queryKey: ['community', 'profile'] }))
}

it('celebrates a new tier', async () => {
  await renderTierChange()

  expect(await screen.findByText("You've reached Active")).toBeOnTheScreen()
})

it('closes the celebration on Keep going', async () => {
  await renderTierChange()

  await pressButton('Keep going')

  expect(screen.queryByText("You've reached Active")).toBeNull()
})

it('fills the cheer button in the feed after a cheer on the leaderboard', async () => {
  await renderTab('Community')
  await pressButton('Cheer Farah K.')

  await pressRadio('Feed')

  expect(await screen.findByRole('button', { name: 'Cheered Farah K.' })).toBeOnTheScreen()
})

it('reloads the points card on a pull to refresh in the feed', async () => {
  const profile = buildCommunityProfile({ totalPoints: 100 })
  await renderWithProfile(profile)
  await pressRadio('Feed')
  await screen.findByText('Met the step goal')
  profile.totalPoints = 120

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

  expect(await screen.findByText('380 points to Active')).toBeOnTheScreen()
})

it('asks a user to join before cheering', async () => {
  await renderWithProfile(buildCommunityProfile({ displayName: null }))

  await pressButton('Cheer Farah K.')

  expect(await screen.findByRole('heading', { name: 'Join the community' })).toBeOnTheScreen()
})

it('suggests only the first name as a display name', async () => {
  await renderWithProfile(buildCommunityProfile({ displayName: null }))

  await pressButton('Join the community')

  expect(await screen.findByLabelText('Display name')).toHaveDisplayValue('Asha')
})

it('explains a display name without a letter under its field', async () => {
  await renderTab('Community', {
    routes: { 'PUT /community/profile': () => buildRefusal(422, 'invalid_input', 'Please check the display name.') },
  })
  await pressButton('Community profile')
  await fillField('Display name', '12345')

  await pressButton('Save')

  expect(await screen.findByRole('alert')).toHaveTextContent('Use a name with at least one letter.')
})

it('welcomes the only user of a neighborhood', async () => {
  await renderTab('Community', {
    routes: { 'GET /leaderboards': () => ({ items: [buildLeaderboardRow({ isSelf: true })] }) },
  })

  expect(await screen.findByText("You're the first one here")).toBeOnTheScreen()
})

it('shows no rank for a user without points this week', async () => {
  await renderTab('Community', {
    routes: { 'GET /leaderboards': () => ({ items: [buildLeaderboardRow({ rank: 1, weekPoints: 0 })] }) },
  })

  expect(await screen.findByText('–')).toBeOnTheScreen()
})

it('shows progress and the days left after joining a challenge', async () => {
  await renderTab('Community')

  await pressButton(/^Join challenge/)

  expect(await screen.findByText('6,240 so far · 7 days left')).toBeOnTheScreen()
})

it('invites a user who left to join again', async () => {
  await renderTab('Community')
  await pressButton('Community profile')
  await pressButton('Leave the community')

  await pressButton('Yes, leave')

  expect(await screen.findByRole('button', { name: 'Join the community' })).toBeOnTheScreen()
})
