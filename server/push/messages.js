import { village } from '../../rules/village.js';
import { findRow } from '../editing/queries.js';
import { textsIn } from '../texts.js';

// Fixed sentences: a push passes through Apple or Google, and shows on a locked screen.
const PERSONAL = {
  report: { textKey: 'push.reportAnswered', dataKey: 'reportId' },
  idea: { textKey: 'push.ideaAnswered', dataKey: 'ideaId' },
  staffReport: { textKey: 'push.reportArrived', dataKey: 'staffReportId' },
};

function alertMessage({ id, title, body, expiresAt }) {
  return { title, body, data: { alertId: id }, channelId: 'alerts', collapseId: id, expiresAt };
}

function personalMessage({ kind, id, expiresAt }, language) {
  const { textKey, dataKey } = PERSONAL[kind];
  return {
    title: village.name,
    body: textsIn(language ?? village.language)(textKey),
    data: { [dataKey]: id },
    channelId: 'replies',
    collapseId: `${kind}-${id}`,
    expiresAt: new Date(expiresAt),
  };
}

/** Gives `messageIn(language)`, or null once the push is no longer to be sent. */
export async function findMessage(sql, push, now) {
  if (push.kind === 'alert') {
    const alert = await findRow(sql, 'alerts', push.id);
    return alert?.expiresAt > now ? () => alertMessage(alert) : null;
  }
  return new Date(push.expiresAt) > now ? (language) => personalMessage(push, language) : null;
}
