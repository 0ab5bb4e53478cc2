import { act, screen } from '@testing-library/react-native'

import { pressButton, renderTab } from '../../../test/renderScreen'

it('names the section when the steps cannot be loaded', async () => {
  await renderTab('Home', { routes: { 'GET /health-summary': () => new Response(null, { status: 503 }) } })

  await screen.findByRole('button', { name: 'Retry' })

  expect(screen.getByRole('heading', { name: "Today's steps" })).toBeOnTheScreen()
})

it('opens the step chart even if another metric was selected', async () => {
  const { stores } = await renderTab('Home')
  await act(async () => stores.selectedMetric.setState({ metric: 'weight' }))

  await pressButton(/6,240 steps/)

  expect(await screen.findByRole('radio', { name: 'Steps' })).toBeChecked()
})
