create table devices (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  push_token text not null unique,
  platform text not null check (platform in ('ios', 'android')),
  topics text[] not null,
  last_seen timestamptz(3) not null
);
create index on devices (user_id);
