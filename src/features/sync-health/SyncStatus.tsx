import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { HEALTH_METRICS } from '@/entities/health-sample'
import { ApiError } from '@/shared/api'
import { getErrorMessage } from '@/shared/i18n'
import { countDaysBetween, formatDayInSentence, formatTime } from '@/shared/lib'
import { useNow, useServices } from '@/shared/services'
import { Column, IconLabel, Notice, ProgressBar, showErrorToast, Text, TextButton } from '@/shared/ui'

import { useHealthSyncQuery } from './useHealthConnection'

function useSyncProgress(): { fraction: number; label: string } {
  const { t } = useTranslation()
  const fraction = useStore(useServices().stores.healthSync, state => state.progress)
  return { fraction, label: t('health.sync.progress', { percent: Math.round(fraction * 100) }) }
}

export function SyncProgress() {
  const { fraction, label } = useSyncProgress()

  return (
    <Column gap="sm">
      <ProgressBar fraction={fraction} />
      <Text color="secondaryText" align="center">
        {label}
      </Text>
    </Column>
  )
}

export function SyncLabel() {
  const { t } = useTranslation()
  const now = useNow()
  const { isFetching } = useHealthSyncQuery()
  const progress = useSyncProgress()
  const syncedAt = useStore(useServices().stores.healthSync, state => state.syncedAt)

  if (isFetching) {
    return <IconLabel icon={RefreshCw} label={progress.label} color="primary" />
  }
  if (syncedAt === null) {
    return null
  }
  const time = countDaysBetween(syncedAt, now) === 0 ? formatTime(syncedAt) : formatDayInSentence(syncedAt, now)
  return <IconLabel icon={RefreshCw} label={t('health.sync.syncedAt', { time })} />
}

export function SyncFailureNotice({ error, onRetry }: { error: Error; onRetry?(): void }) {
  const { t } = useTranslation()
  const store = useServices().device.healthStore.name

  return (
    <Notice
      tone="red"
      icon={CircleAlert}
      title={t('health.sync.failedTitle')}
      message={error instanceof ApiError ? getErrorMessage(error) : t('health.sync.failedMessage', { store })}
      action={onRetry && <TextButton label={t('common.retry')} color="red" requiresNetwork onPress={onRetry} />}
    />
  )
}

/** Reports a failed or partial sync of a connected store. */
export function SyncNotice() {
  const { t } = useTranslation()
  const { healthStore } = useServices().device
  const { data: result, error, isFetching, refetch } = useHealthSyncQuery()
  const deniedMetrics = HEALTH_METRICS.filter(metric => result?.readableMetrics.includes(metric) === false)

  if (error !== null && !isFetching) {
    return <SyncFailureNotice error={error} onRetry={refetch} />
  }
  if (deniedMetrics.length === 0) {
    return null
  }
  return (
    <Notice
      tone="blue"
      icon={Info}
      title={t('health.sync.partialTitle')}
      message={t('health.sync.partialMessage', {
        metrics: deniedMetrics.map(metric => t(`health.metrics.${metric}`).toLowerCase()).join(', '),
        store: healthStore.name,
      })}
      onPress={() => healthStore.openSettings().catch(showErrorToast)}
    />
  )
}
