create table duty_entries (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  status text not null check (status in ('drive', 'rest', 'other', 'available')),
  start timestamptz not null,
  "end" timestamptz check ("end" >= start),
  primary key (user_id, id)
);
