import CircleCheck from 'lucide-react-native/icons/circle-check'
import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useTranslation } from 'react-i18next'

import { IconLabel } from '@/shared/ui'

import { useCoverageQuery } from './queries'

export function CoverageLabel({ pincode }: { pincode: string | null }) {
  const { t } = useTranslation()
  const coverage = useCoverageQuery(pincode).data

  if (coverage === undefined) {
    return null
  }
  if (coverage.isServed) {
    return <IconLabel variant="body" icon={CircleCheck} color="primary" label={t('address.served')} />
  }
  return <IconLabel variant="body" icon={MapPinOff} color="amber" label={t('address.notServed')} />
}
