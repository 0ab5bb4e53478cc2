import { screen } from '@testing-library/react-native'

import { pressButton, renderTab } from '../../../test/renderScreen'

it('lists the included tests', async () => {
  await renderTab('Tests')

  await pressButton(/^Full Body Checkup/)

  expect(await screen.findByText('Haemoglobin')).toBeOnTheScreen()
})

it('can be booked from the list entry although the test names fail to load', async () => {
  await renderTab('Tests', { routes: { 'GET /packages/{package_id}': () => new Response(null, { status: 503 }) } })

  await pressButton(/^Full Body Checkup/)
  await screen.findByRole('button', { name: 'Retry' })

  expect(screen.getByRole('button', { name: 'Book' })).toBeEnabled()
})
