export const listStaff = (sql) =>
  sql`select id, code, display_name from users where role = 'staff' order by display_name, code`;

/** Gives nothing when no account has that code. */
export async function setRole(sql, code, role) {
  const [member] = await sql`
    update users set role = ${role} where code = ${code} returning id, code, display_name`;
  return member;
}

/** Until the transaction `sql` ends, nobody else can take the role from any of them. */
export const lockStaff = (sql) =>
  sql`select id, code from users where role = 'staff' order by id for no key update`;
