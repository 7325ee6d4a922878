create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  -- The phone is its user's only while the session that registered it lasts.
  session_hash bytea references sessions on delete set null,
  push_token text not null unique,
  platform text not null check (platform in ('ios', 'android')),
  topics text[] not null,
  language text,
  last_seen timestamptz(3) not null
);
create index on devices (user_id);
create index on devices (session_hash);

create table alerts (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  draft_hash bytea unique,
  topic text not null,
  title text not null,
  body text not null,
  sent_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  send_push boolean not null default false,
  recipient_count integer not null default 0,
  accepted_count integer not null default 0
);
create index on alerts (sent_at, id);
create index on alerts (expires_at);

-- The phones that a push has still to reach. An alert's push has the alert's id.
create table deliveries (
  id bigint primary key generated always as identity,
  push_id uuid not null,
  platform text not null,
  device_id uuid not null references devices on delete cascade,
  attempts integer not null default 0,
  due_at timestamptz(3) not null
);
create index on deliveries (push_id);
create index on deliveries (device_id);
