import { screen } from '@testing-library/react-native'

import { buildMedicine } from '../../../dev/fixture-server/builders/medicine'
import { buildTextRecognizer } from '../../../test/device/scan'
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen'

async function scanLines(lines, routes = {}) {
  await renderScreen('ScanPrescription', { device: { recognizeText: buildTextRecognizer(lines) }, routes })
  await pressButton('Take photo')
}

it('offers settings, the gallery and manual entry when the camera is denied', async () => {
  await renderScreen('ScanPrescription', { device: { hasCameraPermission: async () => false } })

  expect(
    await screen.findAllByRole('button', { name: /Open settings|Choose from gallery|Enter it yourself/ }),
  ).toHaveLength(3)
})

it('leads from an unreadable photo to manual entry', async () => {
  await scanLines(['~ ,. l1 wv'])

  await pressButton('Enter it yourself')

  expect(await screen.findByLabelText('Medicine name')).toBeOnTheScreen()
})

it('corrects a misread name when the user accepts the suggestion', async () => {
  await scanLines(['Tab. Te1ma 40 OD'])

  await pressButton('Telma')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Telma')
})

it('asks again for confirmation after an edit', async () => {
  await scanLines(['Tab. Telma 40 OD'])
  await pressButton('Confirm Telma')

  await fillField('Strength', '80')

  expect(screen.getByRole('button', { name: 'Confirm a medicine to continue' })).toBeDisabled()
})

it('asks before Retake discards an edit', async () => {
  await scanLines(['Tab. Telma 40 OD'])
  await fillField('Strength', '80')

  await pressButton('Retake')
  await pressButton('Keep editing')

  expect(screen.getByLabelText('Strength')).toHaveDisplayValue('80')
})

it('points out a medicine that the member already takes', async () => {
  await scanLines(['Tab. TELMA 40 OD'], {
    'GET /medicines': () => ({ items: [buildMedicine({ name: 'Telma 40', strength: null })] }),
  })

  expect(await screen.findByText(/^Telma 40 is already in Medicines/)).toBeOnTheScreen()
})

it('prefills the editor with the schedule that it read', async () => {
  await scanLines(['Tab. Telma 40 ½-0-½ after food'])

  await pressButton('Confirm Telma')
  await pressButton('Set schedule for 1 medicine')

  expect(await screen.findByText(/½ tablet at 8:00 am and 9:00 pm.*after food/)).toBeOnTheScreen()
})

it('selects no weekday in the editor for a weekly medicine', async () => {
  await scanLines(['Cap. Uprise D3 60K 0-1-0 weekly'])

  await pressButton('Confirm Uprise D3')
  await pressButton('Set schedule for 1 medicine')

  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(7)
})
