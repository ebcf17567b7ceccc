alter table users
  add column sync_version bigint not null default 0,
  add column sync_commit_id uuid,
  add column last_synced_at timestamptz;

-- One row for each transaction that wrote records. A cursor names the latest commit that its
-- phone has seen; if that row is missing, the database was restored from an older backup.
create table sync_commits (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (user_id, id)
);

-- One row for each record. The fields are in the table of its collection; a tombstone has none.
create table feed_entries (
  user_id uuid not null references users on delete cascade,
  collection text not null,
  id uuid not null,
  version bigint not null,
  updated_at timestamptz not null,
  first_received_at timestamptz not null default now(),
  deleted boolean not null,
  file_ids uuid[] not null,
  primary key (user_id, id, collection),
  unique (user_id, version)
);

create table files (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  byte_count integer not null check (byte_count > 0),
  created_at timestamptz not null default now(),
  primary key (user_id, id)
);
create index on files (id);

-- A file that is not listed here is removed by the daily clean-up.
create view referenced_files as
select user_id, unnest(file_ids) as id from feed_entries where file_ids <> '{}';
