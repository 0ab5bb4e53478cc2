import Eye from 'lucide-react-native/icons/eye'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Switch } from 'react-native'

import { type Member, MemberAvatar } from '@/entities/member'
import { useServices } from '@/shared/services'
import { useTheme } from '@/shared/theme'
import { IconTile, ListRow } from '@/shared/ui'

import { useReminderOptions } from './stores'

interface SwitchRowProps {
  title: string
  subtitle: string
  leading: ReactNode
  value: boolean
  onChange(value: boolean): void
}

function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme()

  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onGradient}
        />
      }
    />
  )
}

export function ShowNamesRow() {
  const { t } = useTranslation()
  const store = useServices().stores.reminderOptions

  return (
    <SwitchRow
      title={t('reminder.showNames')}
      subtitle={t('reminder.showNamesHint')}
      leading={<IconTile icon={Eye} tone="violet" />}
      value={useReminderOptions().showsNames}
      onChange={showsNames => store.setState({ showsNames })}
    />
  )
}

export function MemberRemindersRow({ member }: { member: Member }) {
  const { t } = useTranslation()
  const store = useServices().stores.reminderOptions
  const { mutedMemberIds } = useReminderOptions()
  const isMuted = mutedMemberIds.includes(member.id)
  const otherIds = mutedMemberIds.filter(id => id !== member.id)

  return (
    <SwitchRow
      title={member.name}
      subtitle={isMuted ? t('reminder.memberMuted') : t('reminder.memberUnmuted')}
      leading={<MemberAvatar member={member} />}
      value={!isMuted}
      onChange={isOn => store.setState({ mutedMemberIds: isOn ? otherIds : [...otherIds, member.id] })}
    />
  )
}
