import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { fetchSampleValues, type SampleValue, smsInbox } from '../devServer'

export function SampleDataSection() {
  const isServerReachable = useStore(smsInbox, state => state.messages !== null)
  const [sampleValues, setSampleValues] = useState<SampleValue[]>([])
  useEffect(() => {
    if (isServerReachable) {
      fetchSampleValues().then(setSampleValues)
    }
  }, [isServerReachable])

  return (
    <section>
      <h2>Test logins and sample data</h2>
      {sampleValues.map(({ value, description }) => (
        <p key={value}>
          {value.startsWith('http') ? (
            <a href={value} target="_blank" rel="noreferrer">
              {value}
            </a>
          ) : (
            <code>{value}</code>
          )}{' '}
          <small>{description}</small>
        </p>
      ))}
    </section>
  )
}
