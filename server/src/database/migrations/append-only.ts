export const refuseChangeFunction = `
create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name using errcode = 'restrict_violation';
end $$;`;

export const appendOnly = (table: string) => `
create trigger append_only before update or delete or truncate on ${table}
  for each statement execute function refuse_change();`;
