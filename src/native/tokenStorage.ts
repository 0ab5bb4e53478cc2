import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

import type { TokenStorage } from '@/shared/device'

const service = 'com.kushalhealth.app.token'

export const tokenStorage: TokenStorage = {
  async readToken() {
    const credentials = await getGenericPassword({ service })
    return credentials ? credentials.password : null
  },

  async writeToken(token) {
    // Notification actions run while the phone is locked.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    if (!(await setGenericPassword('token', token, { service, accessible }))) {
      throw new Error(`The keystore did not store the token for service=${service}`)
    }
  },

  async deleteToken() {
    await resetGenericPassword({ service })
  },
}
