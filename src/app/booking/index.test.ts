import { createTestServices } from '../../../test/createTestServices'

it('deletes downloaded reports at sign-out', async () => {
  const deleteDocuments = jest.fn()
  const { auth } = await createTestServices({ device: { deleteDocuments } })

  await auth.signOut()

  expect(deleteDocuments).toHaveBeenCalledTimes(1)
})
