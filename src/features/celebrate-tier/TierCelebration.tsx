import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { type Tier, useCommunityProfileQuery } from '@/entities/community'
import { formatNumber } from '@/shared/lib'
import { useServices } from '@/shared/services'
import { Button, Column, Sheet, Text } from '@/shared/ui'

import { MedalBurst } from './MedalBurst'

export function TierCelebration() {
  const { t } = useTranslation()
  const store = useServices().stores.seenTier
  const seenTier = useStore(store, state => state.tier)
  const profile = useCommunityProfileQuery().data

  useEffect(() => {
    if (profile !== undefined && store.getState().tier === null) {
      store.setState({ tier: profile.tier })
    }
  }, [profile, store])

  if (profile === undefined || seenTier === null) {
    return null
  }
  const getTierIndex = (tier: Tier) => profile.tiers.findIndex(entry => entry.tier === tier)
  const isOpen = getTierIndex(profile.tier) > getTierIndex(seenTier)
  const close = () => store.setState({ tier: profile.tier })

  return (
    <Sheet disclosure={{ isOpen, close }} title={t('community.celebration.title')}>
      <MedalBurst tier={profile.tier} />
      <Column gap="xs">
        <Text variant="heading" align="center">
          {t('community.celebration.reached', { tier: t(`community.tiers.${profile.tier}`) })}
        </Text>
        <Text color="secondaryText" align="center">
          {t('community.celebration.message', { points: formatNumber(profile.totalPoints) })}
        </Text>
      </Column>
      <Button label={t('community.celebration.close')} onPress={close} />
    </Sheet>
  )
}
