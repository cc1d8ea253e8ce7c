import type { Language } from '@/i18n';

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? '');
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: strings.reduce((markup, text, index) => markup + renderValue(values[index - 1]) + text) };
}

interface PrintDocument {
  language: Language;
  title: string;
  styleSheet: string;
  body: Html;
}

export function renderDocument({ language, title, styleSheet, body }: PrintDocument): string {
  const style: Html = {
    markup: `<style>
      @page { size: A4; margin: 18mm; }
      * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
      body { margin: 0; overflow-wrap: anywhere; orphans: 3; widows: 3; font-variant-ligatures: none; }
      ${styleSheet}
    </style>`,
  };
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
