export type { ExportContents } from './buildSummaryHtml'
export { describeAdherence } from './buildSummaryHtml'
export { SharePdfButton } from './SharePdfButton'
