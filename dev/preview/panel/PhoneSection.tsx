import { useStore } from 'zustand'

import { listKeys } from '@/shared/lib'

import { PERMISSION_LABELS, type PermissionName, phoneSettings } from '../phoneSettings'

export function PhoneSection() {
  const { isAirplaneMode, deniedPermissions } = useStore(phoneSettings)

  function setPermission(name: PermissionName, isAllowed: boolean) {
    const otherNames = deniedPermissions.filter(deniedName => deniedName !== name)
    phoneSettings.setState({ deniedPermissions: isAllowed ? otherNames : [...otherNames, name] })
  }

  return (
    <section>
      <h2>Phone</h2>
      <label>
        <input
          type="checkbox"
          checked={isAirplaneMode}
          onChange={event => phoneSettings.setState({ isAirplaneMode: event.target.checked })}
        />{' '}
        Airplane mode
      </label>
      <small>Permissions that the user allows</small>
      <div className="controls">
        {listKeys(PERMISSION_LABELS).map(name => (
          <label key={name}>
            <input
              type="checkbox"
              checked={!deniedPermissions.includes(name)}
              onChange={event => setPermission(name, event.target.checked)}
            />{' '}
            {PERMISSION_LABELS[name]}
          </label>
        ))}
      </div>
    </section>
  )
}
