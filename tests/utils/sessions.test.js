import { sessionsReducer } from '../../utils/sessions';

const BRUNO = { current: { token: 'bruno', user: { id: 2 } }, endedTokens: [] };

test.each(['expired', 'userChanged', 'signedOut'])(
  'a late "%s" about an earlier session leaves the current one alone',
  (type) => {
    expect(sessionsReducer(BRUNO, { type, token: 'anne', user: { id: 1 } })).toBe(BRUNO);
  },
);

test('signing in over a session ends it', () => {
  const event = { type: 'signedIn', token: 'anne', user: { id: 1 } };

  expect(sessionsReducer(BRUNO, event).endedTokens).toEqual(['bruno']);
});
