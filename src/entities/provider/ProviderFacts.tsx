import Clock from 'lucide-react-native/icons/clock'
import IndianRupee from 'lucide-react-native/icons/indian-rupee'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'

import { formatClockTime, formatPhone, formatRupees } from '@/shared/lib'
import { CallButton, IconTile, ListCard, ListRow } from '@/shared/ui'

import { formatOpenWeekdays } from './format'
import type { Provider } from './queries'

export function ProviderFacts({ provider }: { provider: Provider }) {
  const { t } = useTranslation()

  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon={MapPin} tone="blue" />}
        title={provider.address}
        subtitle={formatPhone(provider.phone)}
        action={<CallButton name={provider.name} phone={provider.phone} />}
      />
      <ListRow
        leading={<IconTile icon={Clock} tone="teal" />}
        title={t('nearby.range', { start: formatClockTime(provider.opensAt), end: formatClockTime(provider.closesAt) })}
        subtitle={formatOpenWeekdays(provider.openWeekdays)}
      />
      {provider.feePaise !== null && (
        <ListRow
          leading={<IconTile icon={IndianRupee} tone="amber" />}
          title={t('nearby.fee', { amount: formatRupees(provider.feePaise) })}
          subtitle={t('nearby.feeNote')}
        />
      )}
    </ListCard>
  )
}
