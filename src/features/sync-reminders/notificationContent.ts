import { describeDose, getMedicineTitle, SNOOZE_MINUTES } from '@/entities/medicine'
import { getFirstName, type Member } from '@/entities/member'
import type { LocalNotification, NotificationOptions, Notifications } from '@/shared/device'
import { i18n } from '@/shared/i18n'
import { formatDayAndMonth, formatTime } from '@/shared/lib'

import type { Reminder } from './planReminders'

interface ContentOptions {
  members: Member[]
  showsNames: boolean
}

function getText(reminder: Reminder, { members, showsNames }: ContentOptions): { title: string; body: string } {
  switch (reminder.kind) {
    case 'dose': {
      const member = members.find(({ id }) => id === reminder.memberId)
      const time = formatTime(reminder.dueAtMs)
      // Unanswered reminders stay in the tray, where only the date tells yesterday's from today's.
      const date = formatDayAndMonth(reminder.dueAtMs)
      return {
        title:
          member === undefined || member.isSelf
            ? i18n.t('reminder.doseTitle', { time, date })
            : i18n.t('reminder.memberDoseTitle', { time, date, name: member.shortName }),
        body: showsNames
          ? reminder.doses.map(dose => `${getMedicineTitle(dose.medicine)}: ${describeDose(dose)}`).join('; ')
          : i18n.t('reminder.doseBody', { count: reminder.doses.length }),
      }
    }
    case 'fasting':
      return {
        title: i18n.t('reminder.fastingTitle', { name: getFirstName(reminder.period.patientName) }),
        body: i18n.t('reminder.fastingBody', { time: formatTime(reminder.period.slotStart) }),
      }
    case 'renewal':
      return { title: i18n.t('reminder.renewalTitle'), body: i18n.t('reminder.renewalBody') }
  }
}

export function buildNotification(reminder: Reminder, options: ContentOptions): LocalNotification {
  const { id, fireAtMs, kind } = reminder
  return { id, fireAtMs, hasDoseActions: kind === 'dose', ...getText(reminder, options) }
}

/** Reads the exact alarm permission on each call, because the user can revoke it at any time. */
export async function getNotificationOptions(notifications: Notifications): Promise<NotificationOptions> {
  const { exactAlarms } = await notifications.getPermissions()
  return {
    isExact: exactAlarms !== false,
    channelName: i18n.t('reminder.channelName'),
    actionLabels: {
      take: i18n.t('dose.statuses.taken'),
      snooze: i18n.t('dose.snooze', { minutes: SNOOZE_MINUTES }),
      skip: i18n.t('dose.skip'),
    },
  }
}
