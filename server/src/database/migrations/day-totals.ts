const addUp = (entries: string) => `
  insert into day_totals as totals
  select shop_id, day, credited_staff_id, kind, coalesce(payment_method, ''), reverses_id is not null,
    count(*), sum(amount_fen)
  from ${entries} group by 1, 2, 3, 4, 5, 6 order by 1, 2, 3, 4, 5, 6
  on conflict on constraint day_totals_pkey do update
  set entries = totals.entries + excluded.entries, amount_fen = totals.amount_fen + excluded.amount_fen`;

export const dayTotals = `
create table day_totals (
  shop_id uuid,
  day date,
  credited_staff_id uuid,
  kind text,
  payment_method text,
  reversal boolean,
  entries integer not null,
  amount_fen bigint not null,
  primary key (shop_id, day, credited_staff_id, kind, payment_method, reversal)
) with (fillfactor = 70);

-- It runs last in a charge and locks its rows in order, so that two charges cannot deadlock.
create function add_to_day_totals() returns trigger language plpgsql as $$
begin
  ${addUp('added')};
  return null;
end $$;
create trigger add_to_day_totals after insert on transactions referencing new table as added
  for each statement execute function add_to_day_totals();
${addUp('transactions')};

drop index transactions_shop_id_day_idx;
create index on transactions (shop_id, day, seq);
`;
