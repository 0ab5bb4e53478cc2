import './reminderBanners.css'

import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { DOSE_ACTIONS, type NotificationResponse } from '@/shared/device'

import type { StoredNotification } from '../stand-ins/createNotificationCenter'
import { notificationCenter } from '../stand-ins/notificationDevice'

const HEADS_UP_DURATION_MS = 10_000

function ReminderBanner({ notification }: { notification: StoredNotification }) {
  const { id, title, body, hasDoseActions, actionLabels } = notification
  const sendResponse = (action: NotificationResponse['action']) =>
    notificationCenter.sendResponse({ notificationId: id, action })

  return (
    <div className="banner reminder" role="group" aria-label="Notification">
      <button className="content" onClick={() => sendResponse('open')}>
        <small>Kushal · {notification.channelName}</small>
        <strong>{title}</strong>
        {body}
      </button>
      <button
        className="dismiss"
        aria-label="Dismiss"
        onClick={() => notificationCenter.scheduler.cancelDisplayed([id])}
      >
        ×
      </button>
      {hasDoseActions &&
        DOSE_ACTIONS.map(action => (
          <button key={action} onClick={() => sendResponse(action)}>
            {actionLabels[action]}
          </button>
        ))}
    </div>
  )
}

/** Shows `notification`, then collapses to a tab that opens it again, as a phone moves a banner to its tray. */
function HeadsUp({ notification, displayedCount }: { notification: StoredNotification; displayedCount: number }) {
  const [isCollapsed, setIsCollapsed] = useState(false)
  useEffect(() => {
    const collapseUnlessHovered = () => setIsCollapsed(document.querySelector('.banner.reminder:hover') === null)
    const timer = setInterval(collapseUnlessHovered, HEADS_UP_DURATION_MS)
    return () => clearInterval(timer)
  }, [isCollapsed])

  return isCollapsed ? (
    <button className="notification-tray" onClick={() => setIsCollapsed(false)}>
      Show notifications ({displayedCount})
    </button>
  ) : (
    <ReminderBanner notification={notification} />
  )
}

export function ReminderBanners() {
  const displayed = useStore(notificationCenter.store, state => state.displayed)
  const latest = displayed.at(-1)

  return (
    latest && (
      <HeadsUp key={`${latest.id}/${latest.fireAtMs}`} notification={latest} displayedCount={displayed.length} />
    )
  )
}
