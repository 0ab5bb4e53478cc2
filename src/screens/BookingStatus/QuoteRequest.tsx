import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'

import { type Booking, CustomTestRow, PrescriptionRow } from '@/entities/booking'
import { CategoryIcon } from '@/entities/lab-package'
import { formatRupees } from '@/shared/lib'
import { ListCard, ListRow, Notice } from '@/shared/ui'

export function QuoteRequest({ booking }: { booking: Booking }) {
  const { t } = useTranslation()

  return (
    <>
      <Notice tone="blue" icon={Clock} title={t('booking.pricingTitle')} message={t('booking.pricingMessage')} />
      <ListCard>
        {booking.items.map(({ packageId, name, category, offerPricePaise }) => (
          <ListRow
            key={packageId}
            leading={<CategoryIcon category={category} />}
            title={name}
            subtitle={formatRupees(offerPricePaise)}
          />
        ))}
        {booking.customTests.map(name => (
          <CustomTestRow key={name} name={name} />
        ))}
        {booking.prescriptionFileId !== null && (
          <PrescriptionRow fileId={booking.prescriptionFileId} subtitle={t('prescription.testsToBePriced')} />
        )}
      </ListCard>
    </>
  )
}
