import { getGenericPassword, setGenericPassword } from 'react-native-keychain'

import { tokenStorage } from './tokenStorage'

const mockCredentialsByService = new Map()

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(async ({ service }) => mockCredentialsByService.get(service) ?? false),
  setGenericPassword: jest.fn(async (_, password, { service }) => mockCredentialsByService.set(service, { password })),
  resetGenericPassword: async ({ service }) => mockCredentialsByService.delete(service),
}))

beforeEach(() => mockCredentialsByService.clear())

it('reads the token that it wrote', async () => {
  await tokenStorage.writeToken('token-1')

  expect(await tokenStorage.readToken()).toBe('token-1')
})

it('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token-1')

  await tokenStorage.deleteToken()

  expect(await tokenStorage.readToken()).toBeNull()
})

it('keeps the token readable on a locked phone and out of backups', async () => {
  await tokenStorage.writeToken('token-1')

  expect(jest.mocked(setGenericPassword).mock.lastCall[2].accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly')
})

it('rejects when the keystore cannot be read', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('User interaction is not allowed.'))

  await expect(tokenStorage.readToken()).rejects.toThrow('not allowed')
})

it('rejects when the keystore reports a failed write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false)

  await expect(tokenStorage.writeToken('token-1')).rejects.toThrow('did not store the token')
})
