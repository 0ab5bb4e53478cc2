import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native'
import { Linking, Platform } from 'react-native'

import {
  DOSE_ACTIONS,
  type LocalNotification,
  type NotificationDevice,
  type NotificationOptions,
  type NotificationResponse,
  type Notifications,
} from '@/shared/device'

const CHANNEL_ID = 'reminders'
const DOSE_CATEGORY_ID = 'dose'
/** Notifee throws on a past timestamp, and a reminder can fall due while earlier ones are being scheduled. */
const MIN_TRIGGER_DELAY_MS = 2000

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text
}

function buildNotification(notification: LocalNotification, { actionLabels }: NotificationOptions): Notification {
  const body = escapeText(notification.body)
  const actions = notification.hasDoseActions ? DOSE_ACTIONS : []
  return {
    id: notification.id,
    title: escapeText(notification.title),
    body,
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
      actions: actions.map(id => ({ title: actionLabels[id], pressAction: { id } })),
    },
    ios: { sound: 'default', ...(notification.hasDoseActions && { categoryId: DOSE_CATEGORY_ID }) },
  }
}

function getResponseAction({ type, detail }: Event): NotificationResponse['action'] | undefined {
  if (type === EventType.ACTION_PRESS) {
    return DOSE_ACTIONS.find(action => action === detail.pressAction?.id)
  }
  return type === EventType.PRESS ? 'open' : undefined
}

const notifications: Notifications = {
  // iOS holds 64 pending notifications and Android 500.
  maxReminderCount: Platform.OS === 'ios' ? 56 : 450,

  async getPermissions() {
    const { authorizationStatus, android } = await notifee.getNotificationSettings()
    const isAuthorized = authorizationStatus === AuthorizationStatus.AUTHORIZED
    if (Platform.OS === 'ios') {
      return { notifications: isAuthorized, exactAlarms: null, unrestrictedBattery: null }
    }
    return {
      notifications: isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID)),
      exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
      unrestrictedBattery: !(await notifee.isBatteryOptimizationEnabled()),
    }
  },

  async requestPermission() {
    await notifee.requestPermission()
  },

  openSettings(permission) {
    switch (permission) {
      case 'notifications':
        return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()
      case 'exactAlarms':
        return notifee.openAlarmPermissionSettings()
      case 'unrestrictedBattery':
        return notifee.openBatteryOptimizationSettings()
    }
  },

  async schedule(localNotifications, options) {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: options.channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    })
    await notifee.setNotificationCategories([
      { id: DOSE_CATEGORY_ID, actions: DOSE_ACTIONS.map(id => ({ id, title: options.actionLabels[id] })) },
    ])
    const alarmType = options.isExact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE
    for (const notification of localNotifications) {
      await notifee.createTriggerNotification(buildNotification(notification, options), {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(notification.fireAtMs, new Date().getTime() + MIN_TRIGGER_DELAY_MS),
        alarmManager: { type: alarmType },
      })
    }
  },

  listPendingIds: () => notifee.getTriggerNotificationIds(),
  listDisplayedIds: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(({ notification }) => notification.id ?? []),
  cancelPending: ids => notifee.cancelTriggerNotifications(ids),
  cancelDisplayed: ids => notifee.cancelDisplayedNotifications(ids),

  onResponse(handler) {
    async function handleEvent(event: Event) {
      const notificationId = event.detail.notification?.id
      const action = getResponseAction(event)
      if (notificationId !== undefined && action !== undefined) {
        await handler({ notificationId, action })
      }
    }
    notifee.onForegroundEvent(handleEvent)
    notifee.onBackgroundEvent(handleEvent)
  },
}

export const notificationDevice: NotificationDevice = { notifications }
