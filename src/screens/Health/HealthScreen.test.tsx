import { focusManager } from '@tanstack/react-query'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { RefreshControl } from 'react-native'

import { FIXTURE_NOW } from '../../../dev/fixture-server/builders/account'
import { buildReading } from '../../../dev/fixture-server/builders/health'
import { buildPage } from '../../../dev/fixture-server/createFixtureApp'
import { buildHealthStore } from '../../../test/device/health'
import { fillField, pressButton, pressRadio, renderTab } from '../../../test/renderScreen'

/** A store that allows only steps and heart rate. */
function buildGrantedStore(overrides = {}) {
  return buildHealthStore({
    listReadableMetrics: jest.fn(async () => ['steps', 'heartRate']),
    readMetric: jest.fn(async () => [{ value: 900, unit: 'steps', at: FIXTURE_NOW }]),
    ...overrides,
  })
}

async function renderConnected(healthStore = buildGrantedStore()) {
  const services = await renderTab('Health', { device: { healthStore } })
  await pressButton('Connect')
  await screen.findByText('Synced 9:00 am')
  healthStore.readMetric.mockClear()
  return services
}

async function touchChartStart() {
  const chart = await screen.findByRole('img')
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } })
  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 0 } })
}

it.each([
  ["Access wasn't allowed", {}],
  ['Nothing has arrived yet', { listReadableMetrics: async () => ['steps'] }],
  ["Health Connect isn't on this phone", { getStatus: async () => 'missing' }],
  ['Health Connect needs an update', { getStatus: async () => 'outdated' }],
  ["Sync didn't finish", { requestAccess: () => Promise.reject(new Error('RemoteException')) }],
])('keeps Connect and manual entry beside "%s"', async (expectedTitle, overrides) => {
  await renderTab('Health', { device: { healthStore: buildHealthStore(overrides) } })

  await pressButton('Connect')

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Connect' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Add a reading' })).toBeEnabled()
})

it('reads nothing before Connect is pressed, even if access is granted', async () => {
  const healthStore = buildGrantedStore()

  await renderTab('Health', { device: { healthStore } })

  await screen.findByText('7,670')
  expect(healthStore.readMetric).not.toHaveBeenCalled()
})

it('names the metrics that a partial grant leaves out', async () => {
  await renderConnected()

  expect(screen.getByText(/: blood pressure, glucose, blood oxygen, weight\.$/)).toBeOnTheScreen()
})

it('syncs on the next start, whichever tab opens', async () => {
  const { device } = await renderConnected()
  await screen.unmountAsync()

  await renderTab('Home', { device: { healthStore: device.healthStore } })

  await waitFor(() => expect(device.healthStore.readMetric).toHaveBeenCalled())
})

it('syncs on pull to refresh', async () => {
  const { device } = await renderConnected()

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh())

  await waitFor(() => expect(device.healthStore.readMetric).toHaveBeenCalled())
})

it('offers Connect again if access was withdrawn while the app was in the background', async () => {
  const { device } = await renderConnected()
  focusManager.setFocused(false)
  device.healthStore.listReadableMetrics.mockResolvedValue([])

  await act(async () => focusManager.setFocused(true))

  expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen()
})

it('leaves no sync state for the next account after a sign-out in mid-sync', async () => {
  let finishRead
  const healthStore = buildGrantedStore({ readMetric: () => new Promise(resolve => (finishRead = resolve)) })
  const { auth, stores } = await renderTab('Health', { device: { healthStore } })
  await pressButton('Connect')
  await screen.findByText('Syncing 0%')

  await act(() => auth.signOut())
  await act(async () => finishRead([]))

  expect(stores.healthSync.getState()).toEqual(stores.healthSync.getInitialState())
})

it('offers no Connect card for another member', async () => {
  const { stores } = await renderTab('Health')

  await act(async () => stores.selectedMember.setState({ memberId: 'member-parent' }))

  await screen.findByText('7,670')
  expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull()
})

it('charts the metric of a reading that was just added', async () => {
  await renderTab('Health')
  await pressButton('Add a reading')
  await pressRadio('Weight')
  await fillField('Weight (kg)', '61.5')

  await pressButton('Save reading')

  await screen.findByRole('heading', { name: 'Timeline' })
  expect(screen.getByRole('radio', { name: 'Weight' })).toBeChecked()
})

it('describes the chart to a screen reader', async () => {
  await renderTab('Health')

  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Steps chart. Recorded on 2 of the last 7 days. Average 7,670 steps, minimum 6,240, maximum 9,100.',
  )
})

it('replaces the average with the nearest day that has a value on a touch', async () => {
  await renderTab('Health', { routes: { 'GET /health-samples': () => new Promise(() => {}) } })

  await touchChartStart()

  expect(screen.getByText('Wed, 6 Jan')).toBeOnTheScreen()
  expect(screen.queryByText('7,670')).toBeNull()
})

it('narrows the timeline to the day that is selected in the chart', async () => {
  await renderTab('Health')
  await screen.findByRole('button', { name: 'Delete 6,240 steps' })
  await touchChartStart()

  await pressButton('See readings')

  expect(await screen.findByRole('button', { name: /^Delete/ })).toHaveAccessibleName('Delete 9,100 steps')
})

it.each([
  [{ isDailyTotal: false }, /won't sync again\. Nothing changes in Health Connect/],
  [{ isDailyTotal: true }, /syncs again only if you lower its total in Health Connect/],
])('explains what deleting a synced reading with %j does', async (overrides, expectedMessage) => {
  const reading = buildReading({ source: 'healthStore', ...overrides })
  await renderTab('Health', { routes: { 'GET /health-samples': () => buildPage([reading]) } })

  await pressButton('Delete 6,240 steps')

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})

it('lists every day again after a reading is added', async () => {
  await renderTab('Health')
  await touchChartStart()
  await pressButton('See readings')
  await pressButton('Add a reading')
  await fillField('Number of steps', '500')

  await pressButton('Save reading')

  expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked()
})
