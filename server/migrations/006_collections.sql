create table collections (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  label text not null,
  area text,
  repeat text not null check (repeat in ('weekly', 'monthly', 'listed')),
  "interval" integer not null default 1 check ("interval" > 0),
  first_day date check (repeat = 'listed' or first_day is not null),
  last_day date,
  days jsonb not null default '[]',
  changes jsonb not null default '[]'
);
