import { t } from 'i18next';

/** On a poor signal, the size is what decides whether to open a document. */
export function pdfDetail(bytes) {
  if (bytes < 1e6) return t('files.kilobytes', { size: Math.ceil(bytes / 1e3) });
  return t('files.megabytes', { size: Math.round(bytes / 1e5) / 10 });
}
