-- A push token ends with its auth token, so a phone that is signed out receives nothing.
create table push_tokens (
  token text primary key,
  auth_token_hash bytea not null unique references auth_tokens on delete cascade,
  user_id uuid not null references users on delete cascade,
  registered_at timestamptz not null default now()
);
create index on push_tokens (user_id);

-- One message to one phone, from the time it is queued until its receipt has been read. The text
-- is here, not in the task's payload, so that it is deleted with the account.
create table push_messages (
  id uuid primary key default gen_random_uuid(),
  token text not null references push_tokens on delete cascade,
  -- The other user whose name or words the message holds, if any.
  sender_id uuid references users on delete cascade,
  title text not null,
  body text not null,
  data jsonb not null,
  created_at timestamptz not null default now(),
  receipt_id text,
  sent_at timestamptz,
  check ((receipt_id is null) = (sent_at is null))
);
create index on push_messages (token);
create index on push_messages (sender_id);
