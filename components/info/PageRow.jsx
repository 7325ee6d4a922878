import { Row } from '../ui/Row';

export const PAGE_LOOKS = {
  procedure: { icon: 'document-text-outline', tone: 'accent' },
  practical: { icon: 'information-circle-outline', tone: 'violet' },
};

export function PageRow({ page }) {
  return <Row href={`/info/${page.id}`} {...PAGE_LOOKS[page.kind]} title={page.title} />;
}
