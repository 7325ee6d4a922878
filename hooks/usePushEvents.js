import { router } from 'expo-router';
import { useEffect } from 'react';
import { useContent } from '../context/ContentContext';
import { useServices } from '../context/ServicesContext';

/** What a notification is about, and the screen that shows it. */
function targetOf({ alertId, reportId, ideaId, staffReportId, collectionDay }) {
  if (alertId) return { subject: 'alerts', href: `/alerts/${alertId}` };
  if (reportId) return { subject: 'reports', href: `/reports/${reportId}` };
  if (ideaId) return { subject: 'ideas', href: `/ideas/${ideaId}` };
  if (staffReportId) return { subject: 'reports', href: `/staff/reports/${staffReportId}` };
  if (collectionDay) return { subject: 'collections', href: '/screens/collections' };
  return { subject: 'alerts', href: '/' };
}

export function usePushEvents() {
  const { push } = useServices();
  const { refresh } = useContent();
  useEffect(() => push.onReceive((data) => refresh(targetOf(data).subject)), [push, refresh]);
  useEffect(() => push.onOpen((data) => router.navigate(targetOf(data).href)), [push]);
}
