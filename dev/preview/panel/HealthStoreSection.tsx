import { useStore } from 'zustand'

import { listKeys } from '@/shared/lib'

import { HEALTH_STORE_MODE_LABELS, healthStoreSettings } from '../healthStoreSettings'

export function HealthStoreSection() {
  const selectedMode = useStore(healthStoreSettings, state => state.mode)

  return (
    <section>
      <h2>Health store</h2>
      <small>It holds 90 days, and today has over 8,000 steps. Reload the page to sync again.</small>
      <div className="controls">
        {listKeys(HEALTH_STORE_MODE_LABELS).map(mode => (
          <label key={mode}>
            <input
              type="radio"
              name="healthStoreMode"
              checked={mode === selectedMode}
              onChange={() => healthStoreSettings.setState({ mode })}
            />{' '}
            {HEALTH_STORE_MODE_LABELS[mode]}
          </label>
        ))}
      </div>
    </section>
  )
}
