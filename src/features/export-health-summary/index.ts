export { describeAdherence, type ExportContents } from './buildSummaryHtml'
export { SharePdfButton } from './SharePdfButton'
