-- Numbers listings in the order in which they are created or approved, for paging.
create sequence lease_listing_numbers;

create table lease_listings (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  owner_name text not null,
  kind text not null check (kind in ('tractor', 'rigid', 'trailer', 'equipment')),
  title text not null,
  price_per_week numeric(8, 2) not null check (price_per_week > 0),
  currency text not null check (currency in ('GBP', 'EUR', 'USD')),
  region text not null check (region in ('UK_EU', 'US')),
  town text not null,
  description text,
  photo_ids uuid[] not null,
  search_text text not null,
  state text not null default 'pending' check (state in ('pending', 'live', 'closed')),
  verified boolean not null default false,
  refusal_reason text check (refusal_reason is null or state = 'closed'),
  -- Each edit raises it, so that an operator approves only the content that they have read.
  revision integer not null default 1,
  creation_number bigint not null default nextval('lease_listing_numbers'),
  publication_number bigint check (publication_number is not null or state <> 'live'),
  submitted_at timestamptz not null default now(),
  published_at timestamptz
);
create index on lease_listings (owner_id, creation_number);
create index on lease_listings (region, publication_number) where state = 'live';

create table lease_reports (
  listing_id uuid not null references lease_listings on delete cascade,
  reporter_id uuid not null references users on delete cascade,
  reason text not null check (reason in ('scam', 'misleading', 'unavailable', 'offensive')),
  note text,
  reported_at timestamptz not null default now(),
  primary key (listing_id, reporter_id)
);
create index on lease_reports (reporter_id);

-- The title and the owner's name are copied from the live listing, so that the requester never
-- sees an edit that awaits approval.
create table conversations (
  id uuid primary key,
  listing_id uuid not null references lease_listings on delete cascade,
  listing_title text not null,
  owner_id uuid not null references users on delete cascade,
  owner_name text not null,
  requester_id uuid not null references users on delete cascade check (requester_id <> owner_id),
  requester_name text not null,
  state text not null default 'requested' check (state in ('requested', 'accepted', 'declined')),
  unique (listing_id, requester_id)
);
create index on conversations (owner_id);
create index on conversations (requester_id);

create table conversation_messages (
  conversation_id uuid not null references conversations on delete cascade,
  id uuid not null,
  sequence_number bigint generated always as identity,
  sender_id uuid not null references users on delete cascade,
  body text not null,
  is_read boolean not null default false,
  sent_at timestamptz not null default now(),
  primary key (conversation_id, id)
);
create index on conversation_messages (conversation_id, sequence_number);
create index on conversation_messages (conversation_id, sender_id) where not is_read;
create index on conversation_messages (sender_id);

create table user_blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  primary key (blocker_id, blocked_id)
);
create index on user_blocks (blocked_id);

create or replace view referenced_files as
select user_id, unnest(file_ids) as id from feed_entries where file_ids <> '{}'
union all
select owner_id, unnest(photo_ids) from lease_listings;
