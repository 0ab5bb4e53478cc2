import { lightTheme } from '@/shared/theme'

import { html } from './html'

const { colors } = lightTheme

// It uses no background color, which printers omit.
export const STYLESHEET = html`<style>
  @page {
    size: A4;
    margin: 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 9pt sans-serif;
    }
  }
  body {
    margin: 0;
    font:
      10pt/1.4 Roboto,
      -apple-system,
      sans-serif;
    color: ${colors.text};
    overflow-wrap: anywhere;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font-size: 20pt;
  }
  h2 {
    font-size: 13pt;
    page-break-after: avoid;
  }
  header {
    padding-bottom: 3mm;
    border-bottom: 2px solid ${colors.primary};
  }
  section {
    padding-top: 6mm;
  }
  .metric,
  tr {
    page-break-inside: avoid;
  }
  .caption {
    display: flex;
    justify-content: space-between;
    gap: 4mm;
  }
  .brand {
    font-weight: bold;
    color: ${colors.primary};
  }
  .secondary,
  th {
    font-size: 9pt;
    font-weight: normal;
    color: ${colors.secondaryText};
  }
  .disclaimer {
    margin-top: 4mm;
    padding: 2mm 3mm;
    border: 1px solid ${colors.outline};
    border-radius: 2mm;
  }
  table {
    width: 100%;
    margin-top: 1mm;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 1.5mm 3mm 1.5mm 0;
    border-bottom: 1px solid ${colors.divider};
    text-align: left;
    vertical-align: top;
  }
  td:first-child {
    font-weight: bold;
  }
  svg {
    display: block;
    width: 100%;
    margin-top: 2mm;
  }
  svg text {
    font-size: 11px;
    fill: ${colors.secondaryText};
  }
  polyline {
    fill: none;
    stroke-width: 2;
    stroke-linejoin: round;
  }
</style>`
