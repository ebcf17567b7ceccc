create table deadlines (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  type text not null check (
    type in ('licence', 'medical', 'DOT', 'insurance', 'registration', 'MOT', 'other')
  ),
  title text,
  preset_code text,
  due_date date not null,
  remind_days jsonb not null,
  repeat_interval text,
  vehicle_id uuid,
  doc_id uuid,
  source_key text,
  primary key (user_id, id)
);

create table documents (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  type text not null,
  title text,
  expiry date,
  vehicle_id uuid,
  pages jsonb not null,
  file jsonb,
  primary key (user_id, id)
);

create table guide_progress (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  guide text not null check (guide in ('quickStart', 'insurance')),
  region text not null check (region in ('UK_EU', 'US')),
  step_index integer not null check (step_index >= 0),
  answers jsonb not null,
  ticked_codes jsonb not null,
  primary key (user_id, id)
);
