/** An account as its owner sees it. */
export function presentUser(user) {
  const { id, provider, code, displayName, phone, role, alertTopics, createdAt } = user;
  return { id, provider, code, displayName, phone, role, alertTopics, createdAt };
}
