create table reports (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity unique,
  user_id uuid references users,
  draft_id text,
  category text not null,
  description text not null,
  lat double precision not null,
  lng double precision not null,
  approximate boolean not null default false,
  address_text text,
  contact_phone text,
  status text not null default 'new',
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  unique (user_id, draft_id)
);

create table report_photos (
  id uuid primary key default gen_random_uuid(),
  report_id uuid not null references reports on delete cascade,
  position integer generated always as identity,
  jpeg bytea not null,
  thumbnail bytea not null
);
create index on report_photos (report_id, position);

create table report_updates (
  id uuid primary key default gen_random_uuid(),
  report_id uuid not null references reports on delete cascade,
  position integer generated always as identity,
  status text not null,
  message text,
  staff_id uuid references users,
  created_at timestamptz(3) not null
);
create index on report_updates (report_id, position);

-- A table of their own, so that no query made for a resident can include one by mistake.
create table report_notes (
  id uuid primary key default gen_random_uuid(),
  report_id uuid not null references reports on delete cascade,
  text text not null,
  staff_id uuid references users,
  created_at timestamptz(3) not null
);
create index on report_notes (report_id);

create table ideas (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  draft_id text,
  title text not null,
  text text not null,
  theme text not null,
  status text not null default 'submitted',
  staff_reply text,
  created_at timestamptz(3) not null,
  unique (user_id, draft_id)
);

-- Tied to no account and no report, so that deleting either refunds nothing.
create table quota_uses (
  identity_hash bytea not null,
  used_at timestamptz(3) not null
);
create index on quota_uses (identity_hash, used_at);
