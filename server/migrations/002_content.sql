create table files (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('picture', 'pdf')),
  name text,
  bytes bytea not null,
  size integer generated always as (length(bytes)) stored,
  thumbnail bytea,
  thumbnail_size integer generated always as (length(thumbnail)) stored,
  last_used_at timestamptz(3) not null
);
-- Stored uncompressed, a slice of a file is read without reading all that comes before it.
alter table files alter bytes set storage external, alter thumbnail set storage external;

create table news (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  title text not null,
  body text not null,
  image_id uuid references files,
  attachment_ids uuid[] not null default '{}',
  status text not null check (status in ('draft', 'published')),
  published_at timestamptz(3) check (status = 'draft' or published_at is not null),
  author_id uuid references users,
  created_at timestamptz(3) not null
);
create index on news (published_at desc, id desc) where status = 'published';
create index on news (created_at desc, id desc);
create index on news (image_id);
create index on news using gin (attachment_ids) with (fastupdate = off);

-- An all-day event is shown by its days. Its instants only order it among the others.
create table events (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  title text not null,
  description text,
  category text,
  all_day boolean not null default false,
  first_day date,
  last_day date,
  starts_at timestamptz(3) not null,
  ends_at timestamptz(3),
  upcoming_until timestamptz(3) not null,
  place_name text,
  lat double precision,
  lng double precision,
  status text not null check (status in ('draft', 'published'))
);
create index on events (upcoming_until);

create table info_pages (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  kind text not null check (kind in ('practical', 'procedure')),
  theme text not null,
  title text not null,
  body text not null,
  steps text[] not null default '{}',
  documents text[] not null default '{}',
  form_url text,
  attachment_ids uuid[] not null default '{}',
  "order" integer not null
);

create table menus (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  school text not null,
  date date not null,
  starter text,
  main text not null,
  dessert text,
  allergens text[] not null default '{}',
  unique (date, school)
);

create table directory_entries (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  type text not null check (type in ('association', 'shop', 'business', 'health')),
  name text not null,
  category text,
  description text,
  address text,
  phone text,
  website text,
  hours text,
  lat double precision,
  lng double precision
);

create table emergency_numbers (
  id uuid primary key default gen_random_uuid(),
  version integer not null default 1,
  label text not null,
  number text not null,
  sms_only boolean not null default false,
  "order" integer not null
);

create table town_hall (
  only_row boolean primary key default true check (only_row),
  version integer not null,
  phone text,
  email text,
  address text,
  hours text
);

create table search_logs (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  query text not null,
  section text not null,
  result_count integer not null,
  created_at timestamptz(3) not null
);
create index on search_logs (user_id);
create index on search_logs (created_at);
