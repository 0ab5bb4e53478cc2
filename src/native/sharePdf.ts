import Share from 'react-native-share'

import type { CoreDevice } from '@/shared/device'

export const sharePdf: CoreDevice['sharePdf'] = async ({ uri, fileName }) => {
  await Share.open({ url: uri, type: 'application/pdf', filename: fileName, failOnCancel: false })
}
