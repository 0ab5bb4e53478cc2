import { useStore } from 'zustand'

import { formatPhone } from '@/shared/lib'

import { API_URL, smsInbox } from '../devServer'

const VISIBLE_MESSAGE_COUNT = 3

export function SmsSection() {
  const { messages } = useStore(smsInbox)

  return (
    <section>
      <h2>SMS inbox</h2>
      {messages === null && <small>Waiting for the server at {API_URL}…</small>}
      {messages?.length === 0 && <small>Sign-in codes arrive here.</small>}
      {messages?.slice(0, VISIBLE_MESSAGE_COUNT).map(({ phone, text }, index) => (
        <p key={messages.length - index}>
          <small>{formatPhone(phone)}</small>
          <br />
          {text}
        </p>
      ))}
    </section>
  )
}
