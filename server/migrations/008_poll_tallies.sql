-- A view and not a shared piece of SQL, which the driver would put together again for every vote.
create view tallies_by_poll as
  select id, (
    select coalesce(json_agg(tally), '[]')
    from (select voters, counts from poll_tallies where poll_id = polls.id) as tally
  ) as tallies
  from polls;
