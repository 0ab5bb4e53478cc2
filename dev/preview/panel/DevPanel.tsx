import type { Services } from '@/shared/services'

import { CameraSection } from './CameraSection'
import { ClockSection } from './ClockSection'
import { HealthStoreSection } from './HealthStoreSection'
import { PhoneSection } from './PhoneSection'
import { SampleDataSection } from './SampleDataSection'
import { SmsSection } from './SmsSection'

export function DevPanel({ services }: { services: Services }) {
  return (
    <aside className="panel" aria-label="Dev panel">
      <SmsSection />
      <SampleDataSection />
      <ClockSection services={services} />
      <PhoneSection />
      <CameraSection />
      <HealthStoreSection />
    </aside>
  )
}
