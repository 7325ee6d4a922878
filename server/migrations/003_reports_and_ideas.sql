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
  phoned_in boolean not null default false,
  status text not null default 'new',
  is_open boolean generated always as (status in ('new', 'acknowledged', 'in_progress')) stored,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  unique (user_id, draft_id)
);
create unique index on reports (draft_id) where phoned_in;
create index on reports (user_id, created_at desc, id desc);
-- The inbox under each of its filters.
create index on reports (created_at desc, id desc);
create index on reports (created_at desc, id desc) where is_open;
create index on reports (status, created_at desc, id desc);
create index on reports (category, created_at desc, id desc);
-- Possible duplicates.
create index on reports (category, lat, lng) where is_open;

create table report_photos (
  id uuid primary key default gen_random_uuid(),
  report_id uuid not null references reports on delete cascade,
  position integer generated always as identity,
  jpeg bytea not null,
  thumbnail bytea not null
);
create index on report_photos (report_id, position);
-- A JPEG does not compress, so PostgreSQL need not try.
alter table report_photos alter jpeg set storage external, alter thumbnail set storage external;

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
create index on report_updates (report_id, created_at) where status = 'resolved';

-- A later reply also carries the status, so the first update that has it is the one that set it.
create view report_resolutions as
  select report_id, min(created_at) as resolved_at
  from report_updates where status = 'resolved' group by report_id;

-- A table of their own, so that no query made for a resident can include one by mistake.
create table report_notes (
  id uuid primary key default gen_random_uuid(),
  report_id uuid not null references reports on delete cascade,
  text text not null,
  staff_id uuid references users,
  created_at timestamptz(3) not null
);
create index on report_notes (report_id);

create table saved_replies (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  text text not null
);

create table ideas (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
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
create index on ideas (user_id, created_at desc, id desc);
create index on ideas (created_at desc, id desc);
create index on ideas (status, created_at desc, id desc);

-- Tied to no account and no report, so that deleting either refunds nothing.
create table quota_uses (
  identity_hash bytea not null,
  used_at timestamptz(3) not null
);
create index on quota_uses (identity_hash, used_at);
