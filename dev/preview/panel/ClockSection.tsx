import { useState } from 'react'

import { toIst } from '@/shared/lib'
import { type Services, ServicesContext, useNow } from '@/shared/services'

import { setClocks } from '../devServer'

const STEP_MINUTES = { '+1 min': 1, '+10 min': 10, '+1 hour': 60, '+1 day': 1440 }

function CurrentTime() {
  return <code>{toIst(useNow('second')).format('ddd D MMM, HH:mm:ss [IST]')}</code>
}

export function ClockSection({ services }: { services: Services }) {
  const [istDateTime, setIstDateTime] = useState('')
  const getIstNow = () => toIst(services.device.clock.getNow())

  async function moveClocks(now: Date) {
    await setClocks(now)
    await services.queryClient.invalidateQueries()
  }

  return (
    <section>
      <h2>Clock of the app and the server</h2>
      <ServicesContext value={services}>
        <CurrentTime />
      </ServicesContext>
      <div className="controls">
        {Object.entries(STEP_MINUTES).map(([label, minutes]) => (
          <button key={label} onClick={() => moveClocks(getIstNow().add(minutes, 'minutes').toDate())}>
            {label}
          </button>
        ))}
        <button onClick={() => moveClocks(getIstNow().add(1, 'day').startOf('day').hour(7).toDate())}>
          Tomorrow 07:00
        </button>
        <button onClick={() => moveClocks(new Date())}>Real time</button>
      </div>
      <div className="controls">
        <input
          type="datetime-local"
          aria-label="Clock in IST"
          value={istDateTime}
          onChange={event => setIstDateTime(event.target.value)}
        />
        <button disabled={istDateTime === ''} onClick={() => moveClocks(new Date(`${istDateTime}+05:30`))}>
          Set
        </button>
      </div>
    </section>
  )
}
