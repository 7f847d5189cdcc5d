const HTML_ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Escapes `text` for use in HTML content or a quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? character);
}

const PRINT_STYLES = `
  @page { size: A4; margin: 22mm 20mm; }
  body { margin: 0; font: 11pt/1.5 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #111; }
  h1 { font-size: 18pt; margin: 0 0 6pt; color: #07519c; }
  h2 { font-size: 13pt; margin: 18pt 0 6pt; color: #07519c; break-after: avoid; }
  p { margin: 0 0 9pt; orphans: 2; widows: 2; }
  p, td, th, li { white-space: pre-wrap; overflow-wrap: anywhere; }
  body > :last-child { margin-bottom: 0; }
  table { width: 100%; border-collapse: collapse; margin: 0 0 9pt; }
  th, td { padding: 5pt 10pt 5pt 0; border-bottom: 0.5pt solid #c9d3df; text-align: left; vertical-align: top; }
  th { width: 30%; font-weight: 600; }
  .note { color: #445363; }
`;

/** Wraps `bodyHtml`, whose user text must already be escaped, in an A4 print document. */
export function buildPrintDocument(title: string, bodyHtml: string): string {
  return (
    '<!DOCTYPE html><html lang="en-GB"><head><meta charset="utf-8">' +
    '<meta name="viewport" content="width=device-width, initial-scale=1">' +
    `<title>${escapeHtml(title)}</title><style>${PRINT_STYLES}</style></head>` +
    `<body>${bodyHtml}</body></html>`
  );
}
