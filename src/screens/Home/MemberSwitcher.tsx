import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import {
  getMemberLabel,
  MAX_MEMBERS,
  MemberAvatar,
  useMembersQuery,
  useSelectedMemberQuery,
  useSelectMember,
} from '@/entities/member'
import { useRootNavigation } from '@/shared/navigation'
import { createStylesHook, radius, spacing } from '@/shared/theme'
import { HorizontalStrip, Icon, Text, Touchable } from '@/shared/ui'

import { DoseBadges } from './DoseBadges'

export function MemberSwitcher() {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useRootNavigation()
  const { data: members = [] } = useMembersQuery()
  const selectedMember = useSelectedMemberQuery().data
  const selectMember = useSelectMember()

  return (
    <HorizontalStrip selectedIndex={members.findIndex(({ id }) => id === selectedMember?.id)}>
      {members.map(member => {
        const isSelected = member.id === selectedMember?.id
        return (
          <Touchable
            key={member.id}
            role="radio"
            aria-checked={isSelected}
            hitSlop={spacing.xs}
            onPress={() => selectMember(member.id)}
            style={[styles.chip, styles.memberChip, isSelected && styles.selectedChip]}
          >
            <MemberAvatar member={member} size="small" />
            <Text weight="medium" color={isSelected ? 'onGradientInverse' : 'onGradient'}>
              {getMemberLabel(member)}
            </Text>
            {!isSelected && <DoseBadges memberId={member.id} />}
          </Touchable>
        )
      })}
      {members.length < MAX_MEMBERS && (
        <Touchable
          aria-label={t('member.add')}
          hitSlop={spacing.xs}
          onPress={() => navigation.navigate('MemberForm')}
          style={styles.chip}
        >
          <Icon icon={Plus} color="onGradient" />
        </Touchable>
      )}
    </HorizontalStrip>
  )
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 40,
    minHeight: 40,
    borderRadius: radius.pill,
    backgroundColor: colors.gradientControl,
  },
  memberChip: { paddingLeft: 6, paddingRight: 14 },
  selectedChip: { backgroundColor: colors.onGradient },
}))
