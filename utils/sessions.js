// The phone's sessions: the `current` one, and the `endedTokens` of those that were signed out
// of but that the server has yet to hear about.

export const NO_SESSIONS = { current: null, endedTokens: [] };

export function sessionsReducer(sessions, event) {
  const { current, endedTokens } = sessions;
  // An answer can arrive after its session has given way to another. It then changes nothing.
  const isAboutCurrent = current !== null && current.token === event.token;

  switch (event.type) {
    case 'signedIn':
      return {
        current: { token: event.token, user: event.user },
        endedTokens: current ? [...endedTokens, current.token] : endedTokens,
      };
    case 'userChanged':
      return isAboutCurrent
        ? { endedTokens, current: { ...current, user: { ...current.user, ...event.user } } }
        : sessions;
    case 'expired':
      return isAboutCurrent ? { endedTokens, current: null } : sessions;
    case 'signedOut':
      return isAboutCurrent
        ? { current: null, endedTokens: [...endedTokens, event.token] }
        : sessions;
    case 'serverTold':
      return { current, endedTokens: endedTokens.filter((token) => token !== event.token) };
    default:
      throw new Error(`Unknown session event: ${event.type}`);
  }
}
