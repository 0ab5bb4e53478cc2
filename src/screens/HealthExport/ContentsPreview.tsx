import ChartLine from 'lucide-react-native/icons/chart-line'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import FileText from 'lucide-react-native/icons/file-text'
import Pill from 'lucide-react-native/icons/pill'
import { useTranslation } from 'react-i18next'

import { appendUnit, formatPeriod, formatStatistic, METRIC_APPEARANCES } from '@/entities/health-sample'
import { getMedicineTitle } from '@/entities/medicine'
import { describeAdherence, type ExportContents } from '@/features/export-health-summary'
import { Card, IconTile, ListCard, ListRow, RowContent, Section } from '@/shared/ui'

export function ContentsPreview({ member, summary, currentMedicines, adherence }: ExportContents) {
  const { t } = useTranslation()

  return (
    <>
      <Card>
        <RowContent
          leading={<IconTile icon={FileText} tone="blue" />}
          title={member.name}
          subtitle={formatPeriod(summary)}
        />
      </Card>
      <Section title={t('healthExport.contents')}>
        <ListCard>
          {summary.metrics.length === 0 && (
            <ListRow
              leading={<IconTile icon={ChartLine} tone="teal" size="small" />}
              title={t('healthExport.readings')}
              subtitle={t('healthExport.noReadings')}
            />
          )}
          {summary.metrics.map(metricSummary => (
            <ListRow
              key={metricSummary.metric}
              leading={<IconTile {...METRIC_APPEARANCES[metricSummary.metric]} size="small" />}
              title={t(`health.metrics.${metricSummary.metric}`)}
              subtitle={t('healthExport.metricPreview', {
                days: t('health.dayCount', { count: metricSummary.days.length }),
                mean: appendUnit(formatStatistic(metricSummary, 'mean'), metricSummary.unit),
              })}
            />
          ))}
          <ListRow
            leading={<IconTile icon={Pill} tone="violet" size="small" />}
            title={t('healthExport.medicines')}
            subtitle={currentMedicines.map(getMedicineTitle).join(', ') || t('healthExport.noMedicines')}
          />
          <ListRow
            leading={<IconTile icon={CircleCheck} tone="green" size="small" />}
            title={t('healthExport.doses')}
            subtitle={describeAdherence(adherence)}
          />
        </ListCard>
      </Section>
    </>
  )
}
