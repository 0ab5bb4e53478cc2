import { createRoot } from 'react-dom/client'

import { App, createAppServices } from '@/app'

import { createPreviewDevice } from '../stand-ins'
import { blockRequestsInAirplaneMode } from '../stand-ins/networkMonitor'
import { API_URL, startDevServerPolling } from './devServer'
import { DevPanel } from './panel/DevPanel'
import { ReminderBanners } from './ReminderBanners'
import { SmsBanner } from './SmsBanner'

blockRequestsInAirplaneMode()
await startDevServerPolling()

const services = createAppServices({ device: createPreviewDevice(API_URL), apiUrl: API_URL })

const rootElement = document.getElementById('root')
if (rootElement === null) {
  throw new Error('index.html has no element with id "root"')
}
createRoot(rootElement).render(
  <>
    <main id="phone">
      <App services={services} />
      <div className="banners">
        <ReminderBanners />
        <SmsBanner />
      </div>
    </main>
    <DevPanel services={services} />
  </>,
)
