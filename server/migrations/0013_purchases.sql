-- Binds a store subscription, with all its renewals, to one account.
create table store_subscriptions (
  source text not null,
  id text not null,
  user_id uuid not null references users on delete cascade,
  primary key (source, id)
);
create index on store_subscriptions (user_id);

-- One row for each paid period. A receipt grants only once, so it cannot undo a revocation.
create table purchases (
  source text not null,
  subscription_id text not null,
  tier text not null check (tier in ('pro', 'fleet')),
  expires_at timestamptz not null,
  primary key (source, subscription_id, tier, expires_at),
  foreign key (source, subscription_id) references store_subscriptions on delete cascade
);
