create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  password_hash text not null,
  region text not null check (region in ('UK_EU', 'US')),
  created_at timestamptz not null default now()
);

create table auth_tokens (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now()
);
create index on auth_tokens (user_id);

create table reset_codes (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null
);

create table entitlements (
  user_id uuid not null references users on delete cascade,
  tier text not null check (tier in ('pro', 'fleet')),
  period text not null check (period in ('month', 'year')),
  expires_at timestamptz not null,
  source text not null,
  primary key (user_id, tier)
);

-- The layout that rate-limiter-flexible expects. Counters need not survive a crash.
create unlogged table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
