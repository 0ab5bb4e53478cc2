import { screen } from '@testing-library/react-native'

import { buildUnpricedBooking } from '../../../dev/fixture-server/builders/booking'
import { buildPickResult } from '../../../test/device/document'
import { fillField, pressButton, renderScreen } from '../../../test/renderScreen'

async function renderForm({ pickResult = buildPickResult(), routes = {} } = {}) {
  const createBooking = jest.fn(() => buildUnpricedBooking())
  await renderScreen('Booking', {
    routes: { 'POST /bookings': createBooking, 'GET /bookings/{booking_id}': () => buildUnpricedBooking(), ...routes },
    device: { pickPhoto: async () => pickResult },
  })
  return async function submitForm() {
    await pressButton('Ask for the price')
    await screen.findByText("We're pricing your tests")
    return createBooking.mock.lastCall[0].body
  }
}

async function takePhoto() {
  await pressButton('Add prescription')
  await pressButton(/^Take a photo/)
}

async function typeTestName(name) {
  await pressButton('Type a test name')
  await fillField('Test name', name)
}

it('books with the id of the uploaded prescription', async () => {
  const submitForm = await renderForm()

  await takePhoto()

  expect(await submitForm()).toMatchObject({ prescriptionFileId: 'file-1', packageIds: [] })
})

it('books a typed name even if Add was not pressed', async () => {
  const submitForm = await renderForm()

  await typeTestName(' Serum  ferritin ')

  expect((await submitForm()).customTests).toEqual(['Serum ferritin'])
})

it('books a name typed twice once', async () => {
  const submitForm = await renderForm()
  await typeTestName('ESR')
  await pressButton('Add')

  await typeTestName('esr')

  expect((await submitForm()).customTests).toEqual(['ESR'])
})

it('refuses a file over 10 MB without uploading it', async () => {
  const uploadFile = jest.fn()
  await renderForm({
    pickResult: buildPickResult({ sizeBytes: 10 * 1024 * 1024 + 1 }),
    routes: { 'POST /files': uploadFile },
  })

  await takePhoto()

  expect(await screen.findByText(/That file is over 10 MB/)).toBeOnTheScreen()
  expect(uploadFile).not.toHaveBeenCalled()
})

it('retries a failed upload without asking for the photo again', async () => {
  const uploadFile = jest.fn(() => ({ id: 'file-2' })).mockReturnValueOnce(new Response('', { status: 502 }))
  const submitForm = await renderForm({ routes: { 'POST /files': uploadFile } })
  await takePhoto()

  await pressButton('Retry')

  expect((await submitForm()).prescriptionFileId).toBe('file-2')
})

it('offers the settings and other sources when the camera is denied', async () => {
  await renderForm({ pickResult: { status: 'denied' } })

  await takePhoto()

  expect(await screen.findByRole('button', { name: /Allow the camera in Settings/ })).toHaveTextContent(
    /photo or a PDF/,
  )
})
