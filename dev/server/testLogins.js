import { findOrCreateUser } from '../../server/accounts/queries.js';
import { ApiError } from '../../server/http/errors.js';

export const TEST_LOGIN_PREFIX = 'dev:';

const KNOWN_ACCOUNTS = {
  'dev:staff': { role: 'staff', displayName: 'Secrétariat de mairie' },
};

function testProvider(sql, provider) {
  return {
    async verify({ identityToken: subject }) {
      if (!subject.startsWith(TEST_LOGIN_PREFIX) || subject.length > 255) {
        throw new ApiError(401, 'bad_identity_token', 'Use dev:resident, dev:staff or dev:NAME.');
      }
      const account = KNOWN_ACCOUNTS[subject];
      if (account) {
        await findOrCreateUser(sql, { provider, providerSubject: subject, ...account }, new Date());
      }
      return { subject };
    },
  };
}

/** Stands in for Apple and Google: `dev:staff` is the clerk, and `dev:ANYTHING` a resident. */
export const testLogins = (sql) => ({
  apple: testProvider(sql, 'apple'),
  google: testProvider(sql, 'google'),
});
