import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useDisclosure } from '@/shared/lib'
import { Chip } from '@/shared/ui'

import { getMemberLabel } from './member'
import { MemberAvatar } from './MemberAvatar'
import { MemberSheet } from './MemberSheet'
import { useSelectedMemberQuery, useSelectMember } from './selectedMember'

/** The member switcher of a tab's header. */
export function MemberMenu() {
  const { t } = useTranslation()
  const member = useSelectedMemberQuery().data
  const selectMember = useSelectMember()
  const sheet = useDisclosure()

  if (member === undefined) {
    return null
  }
  return (
    <>
      <Chip
        hasMenu
        label={getMemberLabel(member)}
        accessibilityLabel={t('member.switchFrom', { name: getMemberLabel(member) })}
        leading={
          <View style={styles.avatar}>
            <MemberAvatar member={member} size="small" />
          </View>
        }
        onPress={sheet.open}
      />
      <MemberSheet disclosure={sheet} title={t('member.switchTitle')} value={member.id} onChange={selectMember} />
    </>
  )
}

const styles = StyleSheet.create({
  avatar: { marginLeft: -10 },
})
