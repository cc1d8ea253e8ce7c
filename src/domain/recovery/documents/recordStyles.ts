import { COLORS } from '@/theme/tokens';

const {
  onSurface,
  onSurfaceVariant,
  outline,
  background,
  primary,
  eligible,
  atRisk,
  notEligible,
  incomplete,
} = COLORS.light;

export const RECORD_STYLE_SHEET = `
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: ${onSurfaceVariant}; } }
  body { font: 9.5pt/1.4 'Helvetica Neue', Roboto, Arial, sans-serif; color: ${onSurface}; }
  p, h1, h2, dl, dd, ol, ul { margin: 0; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt; padding-bottom: 9pt; border-bottom: 1.5pt solid ${primary}; }
  h1 { font-size: 17pt; line-height: 1.25; }
  h2 { margin: 17pt 0 5pt; font-size: 11pt; break-after: avoid; }
  .student { margin-top: 3pt; font-size: 11.5pt; }
  .issue { flex: none; text-align: right; }
  .detail, .issue, dt { font-size: 8.5pt; color: ${onSurfaceVariant}; }
  .disclaimer { margin-top: 7pt; }
  .verdict { margin-top: 13pt; padding: 10pt 13pt; border: 0.75pt solid ${outline}; border-radius: 5pt; break-inside: avoid; }
  .status { font-size: 16pt; font-weight: bold; }
  .eligible { color: ${eligible}; }
  .at_risk { color: ${atRisk}; }
  .not_eligible { color: ${notEligible}; }
  .incomplete { color: ${incomplete}; }
  dl { display: grid; grid-template-columns: 1fr 1fr; gap: 5pt 16pt; }
  dl:not(:empty) { margin-top: 8pt; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 3.5pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${outline}; }
  th { font-size: 8.5pt; background: ${background}; white-space: nowrap; }
  tr, li, section { break-inside: avoid; }
  .label, .number, .result { white-space: nowrap; }
  .label, .number { width: 58pt; }
  .result { width: 96pt; padding-left: 18pt; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  ol, ul { padding-left: 15pt; }
  li { margin-bottom: 3pt; }
`;
