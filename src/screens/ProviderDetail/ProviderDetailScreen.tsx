import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { useTranslation } from 'react-i18next'

import { useSelectedMemberQuery } from '@/entities/member'
import {
  describeProvider,
  type Provider,
  PROVIDER_APPEARANCES,
  ProviderFacts,
  ProviderRating,
  useProviderQuery,
} from '@/entities/provider'
import { AppointmentForm } from '@/features/request-appointment'
import { MemberPharmacyForm } from '@/features/set-member-pharmacy'
import type { RootStackScreenProps } from '@/shared/navigation'
import { Badge, Column, combineQueries, IconTile, QueryScreen, Row, Text } from '@/shared/ui'

function ProviderOverview({ provider }: { provider: Provider }) {
  const { t } = useTranslation()

  return (
    <>
      <Row gap="lg">
        <IconTile {...PROVIDER_APPEARANCES[provider.type]} size="large" />
        <Column flex={1} gap="xs">
          <Text role="heading" variant="heading">
            {provider.name}
          </Text>
          <Text color="secondaryText">{describeProvider(provider)}</Text>
          <ProviderRating provider={provider} />
        </Column>
      </Row>
      <Row wrap>
        <Badge tone="green" icon={BadgeCheck} label={t('nearby.verified')} />
        <Text variant="caption" color="secondaryText">
          {t('nearby.registration', { number: provider.registrationNumber })}
        </Text>
      </Row>
      <ProviderFacts provider={provider} />
    </>
  )
}

export function ProviderDetailScreen({ route }: RootStackScreenProps<'ProviderDetail'>) {
  const detailQuery = combineQueries(useProviderQuery(route.params.providerId), useSelectedMemberQuery())

  return (
    <QueryScreen query={detailQuery}>
      {([provider, member]) =>
        provider.type === 'chemist' ? (
          <MemberPharmacyForm pharmacyId={provider.id}>
            <ProviderOverview provider={provider} />
          </MemberPharmacyForm>
        ) : (
          <AppointmentForm providerId={provider.id} initialMemberId={route.params.memberId} defaultMember={member}>
            <ProviderOverview provider={provider} />
          </AppointmentForm>
        )
      }
    </QueryScreen>
  )
}
