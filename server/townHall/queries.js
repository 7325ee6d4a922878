const BLANK_CARD = { version: 1, phone: null, email: null, address: null, hours: null };

export async function findTownHall(sql) {
  const [card] = await sql`select version, phone, email, address, hours from town_hall`;
  return card ?? BLANK_CARD;
}

/** Gives nothing when the card is no longer at `version`. */
export async function updateTownHall(sql, version, values) {
  await sql`insert into town_hall ${sql(BLANK_CARD)} on conflict do nothing`;
  const [card] = await sql`
    update town_hall set ${sql(values)}, version = version + 1 where version = ${version}
    returning version, phone, email, address, hours`;
  return card;
}
