import { HEALTH_METRICS } from '@/entities/health-sample'
import type { HealthDevice, HealthStore, PdfWriter } from '@/shared/device'

import { healthStoreSettings } from '../preview/healthStoreSettings'
import { phoneSettings } from '../preview/phoneSettings'
import { coreDevice } from './coreDevice'
import { generateHealthReadings } from './generateHealthReadings'

const healthStore: HealthStore = {
  name: 'Health Connect',
  installUrl: 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata',
  async getStatus() {
    const { mode } = healthStoreSettings.getState()
    return mode === 'missing' || mode === 'outdated' ? mode : 'available'
  },
  requestAccess: async () => {},
  async listReadableMetrics() {
    if (phoneSettings.getState().deniedPermissions.includes('health')) {
      return []
    }
    return healthStoreSettings.getState().mode === 'partlyGranted' ? ['steps', 'heartRate'] : HEALTH_METRICS
  },
  async readMetric(metric, range) {
    const { mode } = healthStoreSettings.getState()
    if (mode === 'failing') {
      throw new Error(`Reading metric=${metric} failed because the health store has mode=failing`)
    }
    return mode === 'empty' ? [] : generateHealthReadings(metric, range, coreDevice.clock.getNow())
  },
  // Acts as a user who allows everything on the settings screen.
  async openSettings() {
    const { deniedPermissions } = phoneSettings.getState()
    phoneSettings.setState({ deniedPermissions: deniedPermissions.filter(name => name !== 'health') })
    healthStoreSettings.setState({ mode: 'working' })
  },
}

const pdfUrls: string[] = []

const pdfWriter: PdfWriter = {
  async writePdf({ html }) {
    // The preview's Vite server prints it; see preview/pdfPrinterPlugin.mts.
    const response = await fetch('/print-pdf', {
      method: 'PUT',
      headers: { 'Content-Type': 'text/html' },
      body: html,
    })
    if (!response.ok) {
      throw new Error(`PUT /print-pdf answered status=${response.status}`)
    }
    const url = URL.createObjectURL(await response.blob())
    pdfUrls.push(url)
    return url
  },
  deletePdfs: async () => pdfUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
}

export const healthDevice: HealthDevice = { healthStore, pdfWriter }
