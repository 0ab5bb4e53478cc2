import { useEffect, useState } from 'react'

import { formatPhone } from '@/shared/lib'

import { type Sms, smsInbox } from './devServer'

const BANNER_DURATION_MS = 10_000

export function SmsBanner() {
  const [sms, setSms] = useState<Sms>()

  useEffect(
    () =>
      smsInbox.subscribe(({ messages }, { messages: previousMessages }) => {
        if (messages && previousMessages && messages.length > previousMessages.length) {
          setSms(messages[0])
        }
      }),
    [],
  )
  useEffect(() => {
    const timer = setTimeout(() => setSms(undefined), BANNER_DURATION_MS)
    return () => clearTimeout(timer)
  }, [sms])

  if (sms === undefined) {
    return null
  }
  return (
    <div className="banner sms" role="status">
      <small>Messages · to {formatPhone(sms.phone)}</small>
      {sms.text}
    </div>
  )
}
