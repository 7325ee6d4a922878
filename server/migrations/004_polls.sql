-- The options are in the poll's own row, so that one row lock keeps a vote and an edit apart.
create table polls (
  id uuid primary key,
  version integer not null default 1,
  question text not null,
  option_ids uuid[] not null,
  option_labels text[] not null,
  multiple boolean not null,
  opens_at timestamptz(3) not null,
  closes_at timestamptz(3) not null,
  check (cardinality(option_ids) = cardinality(option_labels)),
  check (opens_at <= closes_at)
);

create table poll_votes (
  poll_id uuid not null references polls on delete cascade,
  user_id uuid references users,
  option_ids uuid[] not null,
  created_at timestamptz(3) not null,
  unique (user_id, poll_id)
);

-- Running totals, so that results cost the same however many people voted. A poll's totals are the
-- sum of its shards: with a single row, each vote would wait for the previous one to commit.
create table poll_tallies (
  poll_id uuid not null references polls on delete cascade,
  shard integer not null,
  voters integer not null,
  counts integer[] not null, -- in the order of the poll's options
  primary key (poll_id, shard)
);

-- Who voted in an open poll and then deleted their account. Tied to no account and no choice.
create table former_voters (
  identity_hash bytea primary key,
  poll_id uuid not null references polls on delete cascade
);
