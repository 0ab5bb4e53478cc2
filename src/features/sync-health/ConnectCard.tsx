import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { METRIC_APPEARANCES } from '@/entities/health-sample'
import { useServices } from '@/shared/services'
import { Button, Card, Column, IconTile, Notice, Row, RowContent, showErrorToast, Text } from '@/shared/ui'

import { SyncFailureNotice, SyncProgress } from './SyncStatus'
import {
  type ConnectionProblem,
  useConnectMutation,
  useHealthConnection,
  useHealthSyncQuery,
} from './useHealthConnection'

function ProblemNotice({ problem }: { problem: ConnectionProblem }) {
  const { t } = useTranslation()
  const { name: store, installUrl, openSettings } = useServices().device.healthStore
  const isAccessProblem = problem === 'denied' || problem === 'noData'

  return (
    <Column aria-live="polite" gap="md">
      <Notice
        tone="amber"
        icon={TriangleAlert}
        title={t(`health.problems.${problem}.title`, { store })}
        message={t(`health.problems.${problem}.message`, { store })}
      />
      {isAccessProblem && (
        <Button variant="tonal" label={t('common.openSettings')} onPress={() => openSettings().catch(showErrorToast)} />
      )}
      {!isAccessProblem && installUrl !== null && (
        <Button
          variant="tonal"
          label={t(`health.installStore.${problem}`, { store })}
          onPress={() => Linking.openURL(installUrl).catch(showErrorToast)}
        />
      )}
    </Column>
  )
}

/** `isCompact` leaves room for the chart of a user who already has readings. */
export function ConnectCard({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation()
  const { healthStore } = useServices().device
  const { problem } = useHealthConnection()
  const syncQuery = useHealthSyncQuery()
  const connect = useConnectMutation()
  const error = connect.error ?? syncQuery.error

  function renderStatus() {
    if (syncQuery.isFetching) return <SyncProgress />
    if (error !== null) return <SyncFailureNotice error={error} />
    return problem && <ProblemNotice problem={problem} />
  }

  const connectButton = (
    <Button
      label={t('health.connect')}
      size={isCompact ? 'small' : 'large'}
      requiresNetwork
      isPending={connect.isPending || syncQuery.isFetching}
      onPress={connect.mutate}
    />
  )

  return (
    <Card>
      {isCompact ? (
        <RowContent
          leading={<IconTile {...METRIC_APPEARANCES.heartRate} />}
          title={healthStore.name}
          subtitle={t('health.connectHint')}
          trailing={connectButton}
        />
      ) : (
        <>
          <Row justify="center">
            <IconTile {...METRIC_APPEARANCES.steps} />
            <IconTile {...METRIC_APPEARANCES.heartRate} size="large" />
            <IconTile {...METRIC_APPEARANCES.bloodPressure} />
          </Row>
          <Column gap="xs">
            <Text role="heading" variant="title" align="center">
              {t('health.connectTitle')}
            </Text>
            <Text color="secondaryText" align="center">
              {t('health.connectMessage', { store: healthStore.name })}
            </Text>
          </Column>
          {connectButton}
        </>
      )}
      {renderStatus()}
    </Card>
  )
}
