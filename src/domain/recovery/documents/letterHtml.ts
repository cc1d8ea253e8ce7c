import { COLORS } from '@/theme/tokens';

import { splitLetterBlocks } from '../letter/layout';

import { html, renderDocument } from './html';

const STYLE_SHEET = `
  body { font: 11pt/1.36 'Times New Roman', 'Noto Serif', serif; padding: 0 5mm; }
  p { margin: 0 0 9pt; white-space: pre-wrap; }
  .addressee, .date { margin-left: 52%; }
  .addressee { margin-bottom: 16pt; }
  .signature { margin: 40pt 0 14pt 52%; break-before: avoid; }
  .subject { margin: 20pt 0 16pt; font-weight: bold; }
  .signature ~ p { break-inside: avoid; }
  footer { break-before: avoid; margin-top: 18pt; font-size: 7.5pt; color: ${COLORS.light.onSurfaceVariant}; }
`;

const DISCLAIMER =
  'Lettre préparée avec Jalon, application indépendante. Les données et le décompte, déclarés par la personne signataire, ne sont pas officiels.';

export function renderLetterHtml(title: string, body: string): string {
  const paragraphs = splitLetterBlocks(body).map(({ role, text }) => html`<p class="${role}">${text}</p>`);
  return renderDocument({
    language: 'fr',
    title,
    styleSheet: STYLE_SHEET,
    body: html`${paragraphs}
      <footer>${DISCLAIMER}</footer>`,
  });
}
