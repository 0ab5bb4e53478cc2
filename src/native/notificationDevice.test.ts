import { existsSync } from 'node:fs'

import notifee, { AlarmType, AndroidNotificationSetting, AuthorizationStatus, EventType } from '@notifee/react-native'
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification'
import validateIOSNotification from '@notifee/react-native/dist/validators/validateIOSNotification'
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger'
import { Platform } from 'react-native'

import { notificationDevice } from './notificationDevice'

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'))

const { notifications } = notificationDevice

async function scheduleNotification({ isExact = true, ...overrides } = {}) {
  const notification = { id: 'dose', fireAtMs: Date.now() + 60_000, title: 'Dose', body: 'Due', hasDoseActions: true }
  const actionLabels = { take: 'Taken', snooze: 'Snooze', skip: 'Skip' }
  await notifications.schedule([{ ...notification, ...overrides }], { channelName: 'Reminders', actionLabels, isExact })
  const [content, trigger] = notifee.createTriggerNotification.mock.lastCall
  return { content, trigger }
}

async function emitBackgroundEvent(type, actionId) {
  const handler = jest.fn()
  notifications.onResponse(handler)
  const [observer] = notifee.onBackgroundEvent.mock.lastCall
  await observer({ type, detail: { notification: { id: 'dose' }, pressAction: { id: actionId } } })
  return handler.mock.calls.flat()
}

beforeEach(() => {
  Platform.OS = 'android'
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
    android: { alarm: AndroidNotificationSetting.DISABLED },
  })
})

it('gives iOS a sound and the category of the dose actions', async () => {
  const { content } = await scheduleNotification()

  expect(validateIOSNotification(content.ios)).toMatchObject({ sound: 'default', categoryId: 'dose' })
})

it('gives Android three actions that do not launch the app', async () => {
  const { content } = await scheduleNotification()

  const { actions } = validateAndroidNotification(content.android)
  expect(actions.map(action => action.pressAction)).toEqual([{ id: 'take' }, { id: 'snooze' }, { id: 'skip' }])
})

it.each([
  [true, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
  [false, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
])('maps isExact=%p to its alarm type', async (isExact, type) => {
  expect((await scheduleNotification({ isExact })).trigger.alarmManager).toEqual({ type })
})

it('postpones a time that has just passed, which Notifee would refuse', async () => {
  const { trigger } = await scheduleNotification({ fireAtMs: Date.now() - 10 })

  expect(validateTrigger(trigger).timestamp).toBeGreaterThan(Date.now())
})

it('escapes HTML on Android', async () => {
  expect((await scheduleNotification({ body: '<b>A & B' })).content.body).toBe('&lt;b>A &amp; B')
})

it('rejects when Notifee cannot schedule', async () => {
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Alarm limit reached'))

  await expect(scheduleNotification()).rejects.toThrow('Alarm limit reached')
})

it('reports a blocked channel, denied alarms and battery optimization on Android', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true)
  notifee.isBatteryOptimizationEnabled.mockResolvedValueOnce(true)

  expect(await notifications.getPermissions()).toEqual({
    notifications: false,
    exactAlarms: false,
    unrestrictedBattery: false,
  })
})

it('reports only the notification permission on iOS', async () => {
  Platform.OS = 'ios'

  expect(await notifications.getPermissions()).toEqual({
    notifications: true,
    exactAlarms: null,
    unrestrictedBattery: null,
  })
})

it.each([
  [EventType.ACTION_PRESS, 'take', [{ notificationId: 'dose', action: 'take' }]],
  [EventType.PRESS, 'default', [{ notificationId: 'dose', action: 'open' }]],
  [EventType.DISMISSED, undefined, []],
])('translates background event type %p', async (type, actionId, expected) => {
  expect(await emitBackgroundEvent(type, actionId)).toEqual(expected)
})

it('names a small icon that the Android project has', async () => {
  const { content } = await scheduleNotification()

  expect(existsSync(`android/app/src/main/res/drawable/${content.android.smallIcon}.xml`)).toBe(true)
})
