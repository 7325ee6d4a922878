const MAX_NAME_LENGTH = 150;
// Readers accept this much before the header, and some scanners and websites put a few bytes there.
const HEADER_WINDOW = 1024;

export const isPdf = (bytes) =>
  /%PDF-\d\.\d/.test(bytes.toString('latin1', 0, HEADER_WINDOW)) &&
  bytes.lastIndexOf('%%EOF') !== -1;

/** A name that any phone can save the file under: one line, no folder, ending in `.pdf`. */
export function pdfName(typed) {
  const title = typed
    .normalize()
    .replace(/[/\\]/g, '-')
    .replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ')
    .trim()
    .replace(/ ?\.pdf$/i, '');
  return `${[...title].slice(0, MAX_NAME_LENGTH).join('') || 'document'}.pdf`;
}
