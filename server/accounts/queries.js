import { randomInt } from 'node:crypto';

// No 0, O, 1, I or L: the code is read out over the phone.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

const newAccountCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    '',
  );

/** `newUser` has `provider` and `providerSubject`. Its other fields apply only if it is created. */
export async function findOrCreateUser(sql, newUser, now) {
  const [user] = await sql`
    insert into users ${sql({ ...newUser, code: newAccountCode(), createdAt: now })}
    on conflict (provider, provider_subject) do update set provider = excluded.provider
    returning *`;
  return user;
}

export async function updateUser(sql, id, values) {
  const [user] = await sql`
    update users set ${sql(values)} where id = ${id} and deleted_at is null returning *`;
  return user;
}
