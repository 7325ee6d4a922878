import { t } from 'i18next';
import { dotted } from './dotted';

const mapLink = ({ lat, lng }) => `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}&zoom=18`;

/** A report as a message for whoever will fix it: what and where, and nothing about who sent it. */
export function workOrder({ number, category, description, addressText, approximate, lat, lng }) {
  const title = dotted(t('reports.numbered', { number }), t(`reports.categories.${category}`));
  const lines = [title, description, addressText, !approximate && mapLink({ lat, lng })];
  return { title, message: lines.filter(Boolean).join('\n') };
}
