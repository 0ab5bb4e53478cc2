import {
  buildChartModel,
  type ChartModel,
  formatPeriod,
  formatStatistic,
  formatUnit,
  type HealthSummary,
  type MetricSummary,
} from '@/entities/health-sample'
import {
  appendFoodTiming,
  formatQuantity,
  formatWeekdays,
  getCurrentSchedules,
  getMedicineTitle,
  type Medicine,
  type Schedule,
} from '@/entities/medicine'
import type { Member } from '@/entities/member'
import type { Schemas } from '@/shared/api'
import { i18n } from '@/shared/i18n'
import { formatClockTime, formatFullDate, formatNumber } from '@/shared/lib'
import { lightTheme } from '@/shared/theme'

import { buildChartSvg } from './buildChartSvg'
import { type Html, html } from './html'
import { STYLESHEET } from './stylesheet'

const STATISTIC_NAMES = ['latest', 'mean', 'min', 'max'] as const

export interface ExportContents {
  member: Member
  summary: HealthSummary
  currentMedicines: Medicine[]
  adherence: Schemas['AdherenceResponse']
}

export function describeAdherence({ takenCount, skippedCount, missedCount }: ExportContents['adherence']): string {
  const doseCount = takenCount + skippedCount + missedCount
  return doseCount === 0
    ? i18n.t('healthExport.noDoses')
    : i18n.t('healthExport.adherence', { takenCount, doseCount, skippedCount, missedCount })
}

function buildTable(headings: string[], rows: (string | Html[])[][]): Html {
  const buildRow = (cells: Html[]) =>
    html`<tr>
      ${cells}
    </tr>`
  return html`<table>
    <thead>
      ${buildRow(headings.map(heading => html`<th>${heading}</th>`))}
    </thead>
    <tbody>
      ${rows.map(cells => buildRow(cells.map(cell => html`<td>${cell}</td>`)))}
    </tbody>
  </table>`
}

function buildStatisticsTable({ metrics }: HealthSummary): Html {
  if (metrics.length === 0) {
    return html`<p>${i18n.t('healthExport.noReadings')}</p>`
  }
  const statisticHeadings = STATISTIC_NAMES.map(name => i18n.t(`health.statistics.${name}`))
  return buildTable(
    ['', i18n.t('health.form.unit'), ...statisticHeadings, i18n.t('healthExport.recordedDays')],
    metrics.map(summary => [
      i18n.t(`health.metrics.${summary.metric}`),
      formatUnit(summary.unit),
      ...STATISTIC_NAMES.map(name => formatStatistic(summary, name)),
      String(summary.days.length),
    ]),
  )
}

function buildScheduleLine(schedule: Schedule, today: string): Html {
  const { dose, unit, foodTiming, times, weekdays, startDate, endDate } = schedule
  const parts = [
    appendFoodTiming(formatQuantity(dose, unit), foodTiming),
    times.map(formatClockTime).join(', '),
    formatWeekdays(weekdays),
    startDate > today && i18n.t('healthExport.starts', { date: formatFullDate(startDate) }),
    endDate !== null && i18n.t('healthExport.until', { date: formatFullDate(endDate) }),
  ]
  return html`<p>${parts.filter(Boolean).join(' · ')}</p>`
}

function buildMedicinesTable(medicines: Medicine[], today: string): Html {
  if (medicines.length === 0) {
    return html`<p>${i18n.t('healthExport.noMedicines')}</p>`
  }
  return buildTable(
    [i18n.t('healthExport.medicine'), i18n.t('healthExport.schedule')],
    medicines.map(medicine => {
      const scheduleLines = getCurrentSchedules(medicine).map(schedule => buildScheduleLine(schedule, today))
      return [getMedicineTitle(medicine), scheduleLines.length > 0 ? scheduleLines : i18n.t('schedule.whenNeeded')]
    }),
  )
}

function buildChartCaption({ goal, lines }: ChartModel): Html {
  if (goal !== null) {
    return html`${i18n.t('healthExport.stepsCaption', { goal: formatNumber(goal) })}`
  }
  const legend = lines.map(({ name, color }) => html` · <b style="color: ${lightTheme.colors[color]}">${name}</b>`)
  return html`${i18n.t('healthExport.dailyMeanCaption')}${lines.length > 1 && legend}`
}

/** Each chart repeats the member's name, so that a loose printed page can be identified. */
function buildChartSection(member: Member, period: HealthSummary, summary: MetricSummary): Html {
  const model = buildChartModel(period, summary, i18n.t)
  const name = i18n.t(`health.metrics.${summary.metric}`)
  return html`<section class="metric">
    <h2>${summary.metric === 'steps' ? name : `${name} (${summary.unit})`}</h2>
    <p class="secondary caption"><span>${buildChartCaption(model)}</span><span>${member.name}</span></p>
    ${buildChartSvg(model)}
  </section>`
}

function buildSection(title: string, content: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${content}
  </section>`
}

export function buildSummaryHtml({ member, summary, currentMedicines, adherence }: ExportContents): string {
  const title = `${i18n.t('common.appName')} · ${i18n.t('healthExport.title')}`
  const birthDate = i18n.t('healthExport.born', { date: formatFullDate(member.dob) })
  const sections = [
    buildSection(i18n.t('healthExport.readings'), buildStatisticsTable(summary)),
    buildSection(i18n.t('healthExport.medicines'), buildMedicinesTable(currentMedicines, summary.endDate)),
    buildSection(i18n.t('healthExport.doses'), html`<p>${describeAdherence(adherence)}</p>`),
    ...summary.metrics.map(metricSummary => buildChartSection(member, summary, metricSummary)),
  ]

  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>
          <p class="brand">${title}</p>
          <h1>${member.name}</h1>
          <p>${i18n.t(`member.sexes.${member.sex}`)} · ${birthDate}</p>
          <p><b>${formatPeriod(summary)}</b></p>
        </header>
        <p class="disclaimer"><b>${i18n.t('common.disclaimer')}</b><br />${i18n.t('healthExport.sourceNote')}</p>
        ${sections}
      </body>
    </html>`.markup
}
