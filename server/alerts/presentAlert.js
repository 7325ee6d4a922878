export function presentAlert({ id, topic, title, body, sentAt, expiresAt, acceptedCount }) {
  return { id, topic, title, body, sentAt, expiresAt, pushed: acceptedCount > 0 };
}

/** `failed` counts every phone that was meant to get the push and never will. */
export function presentStaffAlert(alert) {
  const { version, sendPush, acceptedCount: accepted, pendingCount: pending } = alert;
  const failed = Math.max(0, alert.recipientCount - accepted - pending);
  return { ...presentAlert(alert), version, sendPush, delivery: { accepted, failed, pending } };
}
