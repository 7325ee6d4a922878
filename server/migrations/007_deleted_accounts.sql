-- A request may still be under way when its account is deleted. A write that runs in a transaction
-- locks the account first. A search and a news item are single inserts, so a trigger does it.
create function lock_live_account(account_id uuid) returns boolean language sql as $$
  select exists (select from users where id = account_id and deleted_at is null for key share)
$$;

create function drop_search_of_deleted_account() returns trigger language plpgsql as $$
begin
  if not lock_live_account(new.user_id) then return null; end if;
  return new;
end $$;

create trigger drop_search_of_deleted_account before insert on search_logs
  for each row when (new.user_id is not null) execute function drop_search_of_deleted_account();

create function clear_deleted_author() returns trigger language plpgsql as $$
begin
  if not lock_live_account(new.author_id) then new.author_id := null; end if;
  return new;
end $$;

create trigger clear_deleted_author before insert on news
  for each row execute function clear_deleted_author();
