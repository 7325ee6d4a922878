-- A deleted account keeps only its id and dates, so every other column may be null.
create table users (
  id uuid primary key default gen_random_uuid(),
  provider text check (provider in ('apple', 'google')),
  provider_subject text,
  encrypted_apple_token text,
  code text unique,
  display_name text,
  phone text,
  role text default 'resident' check (role in ('resident', 'staff')),
  alert_topics text[] default '{general}',
  created_at timestamptz(3) not null,
  deleted_at timestamptz(3),
  unique (provider, provider_subject)
);
create index on users (id) where role = 'staff';

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users,
  last_used_at timestamptz(3) not null
);
create index on sessions (user_id);
