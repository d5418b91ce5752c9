export const officialAccount = `
create table official_accounts (
  shop_id uuid primary key references shops,
  sealed_secrets text not null,
  templates jsonb not null,
  menu jsonb not null default '[]',
  welcome_text text not null default '',
  verify_name text,
  verify_text text,
  owner_open_id text,
  reminded_through date not null
);
create index on official_accounts (verify_name);

create table oa_banners (
  shop_id uuid primary key references shops,
  id uuid not null,
  jpeg bytea not null
);

create table oa_link_codes (
  code_hash text primary key,
  shop_id uuid not null references shops,
  customer_id uuid references customers,
  expires_at timestamptz not null,
  unique nulls not distinct (shop_id, customer_id)
);

create table oa_events (
  shop_id uuid not null references shops,
  digest text not null,
  primary key (shop_id, digest)
);

create table oa_undelivered (
  shop_id uuid not null references shops,
  remote_id text not null,
  reported_at timestamptz not null
);

create table oa_reminders (
  vehicle_id uuid not null references vehicles,
  item text not null check (item in ('insurance', 'inspection')),
  due date not null,
  stage text not null check (stage in ('lead', 'week')),
  day date not null,
  primary key (vehicle_id, item, due, stage),
  unique (vehicle_id, item, day)
);

create index customers_open_id on customers (shop_id, oa_open_id) where oa_open_id is not null;

alter table messages add column facts jsonb, add column remote_id text;
create index on messages (shop_id, remote_id) where remote_id is not null;
drop index messages_outbox;
create index messages_outbox on messages (channel, shop_id, seq) where status = 'queued';
`;
