import { useStore } from 'zustand'

import { listKeys } from '@/shared/lib'

import { PERMISSION_LABELS, type PermissionName, PHONE_POSITIONS, phoneSettings } from '../phoneSettings'

export function PhoneSection() {
  const { isAirplaneMode, deniedPermissions, positionName } = useStore(phoneSettings)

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
      <small>Location</small>
      <div className="controls">
        {listKeys(PHONE_POSITIONS).map(name => (
          <label key={name}>
            <input
              type="radio"
              checked={name === positionName}
              onChange={() => phoneSettings.setState({ positionName: name })}
            />{' '}
            {name}
          </label>
        ))}
      </div>
    </section>
  )
}
