import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { identityHash } from './accounts/identityHash.js';

export const QUOTA_HOURS = 24;
const ALLOWANCES = { report: 5, idea: 3 };

/** A person's rolling allowance of one kind, `report` or `idea`. It outlives their account. */
export function quotaOf({ settings, now }, user, kind) {
  const person = identityHash(settings.secret, user, `${kind} quota`);

  return {
    /** Zero while some of the allowance is left. */
    async secondsToWait(sql) {
      const instant = now();
      const [nextToExpire] = await sql`
        select used_at from quota_uses
        where identity_hash = ${person} and used_at > ${subHours(instant, QUOTA_HOURS)}
        order by used_at desc offset ${ALLOWANCES[kind] - 1} limit 1`;
      if (!nextToExpire) return 0;
      return Math.ceil((addHours(nextToExpire.usedAt, QUOTA_HOURS) - instant) / 1000);
    },
    spend: (sql) => sql`insert into quota_uses ${sql({ identityHash: person, usedAt: now() })}`,
  };
}
