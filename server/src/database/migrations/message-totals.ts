const addUp = (entries: string) => `
  insert into sms_days as days
  select shop_id, (created_at at time zone interval '8 hours')::date,
    coalesce(sum(delta_fen) filter (where kind = 'topup'), 0),
    coalesce(-sum(delta_fen) filter (where kind <> 'topup'), 0)
  from ${entries} group by 1, 2 order by 1, 2
  on conflict on constraint sms_days_pkey do update
  set top_up_fen = days.top_up_fen + excluded.top_up_fen, spent_fen = days.spent_fen + excluded.spent_fen`;

export const messageTotals = `
create table sms_days (
  shop_id uuid,
  date date,
  top_up_fen bigint not null,
  spent_fen bigint not null,
  primary key (shop_id, date)
) with (fillfactor = 70);

create function add_to_sms_days() returns trigger language plpgsql as $$
begin
  if exists (select from added) then ${addUp('added')}; end if;
  return null;
end $$;
create trigger add_to_sms_days after insert on sms_ledger referencing new table as added
  for each statement execute function add_to_sms_days();
${addUp('sms_ledger')};

drop index messages_shop_id_seq_idx;
create index on messages (shop_id, channel, status, seq);
`;
