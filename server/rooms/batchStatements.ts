// Each statement stores a batch and notifies the other instances in one round trip and one commit.
// $1 is the batch as JSON, $2 the sending instance and $3 the time. Each locks its rooms' rows in
// id order, so that instances cannot deadlock and a removal cannot cross with a write.
import { MAX_ROOM_POINTS } from "@crownline/core/protocol/limits";
import type { RoomWrite } from "./store";

export const NEWS_CHANNEL = "crownline_news";

/** PostgreSQL takes 8,000 bytes. The rest is room for the line that straddles two parts. */
const NOTIFICATION_BYTES = 7000;

const incoming = (columns: string) => `
  select * from rows from (json_to_recordset($1) as (${columns}), json_array_elements_text($1))
  with ordinality`;

/** A payload is the sender's id, then a JSON array of news. */
const notify = (rows: string) => `
  select count(pg_notify('${NEWS_CHANNEL}', $2::text || '[' || news || ']')) from (
    select string_agg(value, ',' order by ordinality) as news from (
      select value, ordinality,
        sum(octet_length(value) + 1) over (order by ordinality) / ${NOTIFICATION_BYTES} as part
      from ${rows}
    ) lines group by part order by part
  ) parts`;

/** Passes on what `judged` calls stored, and answers with the rest, by place in the batch. */
const VERDICT = `
  select (${notify("judged where outcome = 'stored'")}) as notified,
    (select json_object_agg(ordinality - 1, outcome) from judged where outcome <> 'stored') as others`;

const JOINS = `
  with incoming as (${incoming(`"roomId" uuid, "bandHeightM" integer`)}),
  open as (
    insert into rooms (id, written_at, band_height_m)
    select distinct on ("roomId") "roomId", $3::bigint, "bandHeightM"
    from incoming order by "roomId", "bandHeightM" is null, ordinality desc
    on conflict (id) do update set
      written_at = excluded.written_at,
      band_height_m = coalesce(excluded.band_height_m, rooms.band_height_m)
    where not rooms.removed
    returning id
  ),
  judged as (
    select incoming.*, case when id is null then 'room_removed' else 'stored' end as outcome
    from incoming left join open on id = "roomId"
  )
  ${VERDICT}`;

// A repeat is flagged, not filtered out: the planner would expect one row, and join in n² steps.
const POINTS = `
  with incoming as (${incoming(`
    "roomId" uuid, t bigint, lat float8, lon float8, "altM" float8, "vSpeedMs" float8,
    "groupId" uuid, "forCrew" boolean, name text`)}),
  flagged as (
    select *,
      lag(t) over (partition by "roomId" order by t desc, ordinality) is distinct from t
      and (select true from points where room_id = "roomId" and points.t = incoming.t) is null
      as fresh
    from incoming
  ),
  counted as (
    select *,
      sum(fresh::integer) over (partition by "roomId" order by t desc) - 1 as later,
      sum(fresh::integer) over (partition by "roomId") as offered
    from flagged
  ),
  open as (
    insert into rooms (id, written_at, group_id, points_offered)
    select distinct on ("roomId") "roomId", $3::bigint, "groupId", offered
    from counted order by "roomId", t desc
    on conflict (id) do update set
      written_at = excluded.written_at,
      group_id = excluded.group_id,
      points_offered = rooms.points_offered + excluded.points_offered
    where not rooms.removed
    returning id, points_offered
  ),
  judged as (
    select counted.*, case
      when id is null then 'room_removed'
      when fresh and points_offered - later > ${MAX_ROOM_POINTS} then 'room_full'
      else 'stored' end as outcome
    from counted left join open on id = "roomId"
  ),
  inserted as (
    insert into points (room_id, t, lat, lon, alt_m, v_speed_ms, group_id, for_crew, name)
    select "roomId", t, lat, lon, "altM", "vSpeedMs", "groupId", "forCrew", name
    from judged where fresh and outcome = 'stored'
    on conflict do nothing
  )
  ${VERDICT}`;

const STATUSES = `
  with incoming as (${incoming(`
    "roomId" uuid, "groupId" uuid, "forCrew" boolean, t bigint, status text, "statusAt" bigint`)}),
  open as (
    insert into rooms (id, written_at, group_id)
    select distinct on ("roomId") "roomId", $3::bigint, "groupId"
    from incoming order by "roomId", t desc
    on conflict (id) do update set written_at = excluded.written_at, group_id = excluded.group_id
    where not rooms.removed
    returning id
  ),
  standing as (
    insert into statuses (room_id, for_crew, t, status, status_at)
    select distinct on (id, "forCrew") id, "forCrew", t, status, "statusAt"
    from incoming join open on id = "roomId" order by id, "forCrew", t desc, ordinality desc
    on conflict (room_id, for_crew) do update set
      t = excluded.t, status = excluded.status, status_at = excluded.status_at
    where excluded.t >= statuses.t
    returning *
  ),
  judged as (
    select incoming.*, case
      when id is null then 'room_removed'
      when room_id is null then 'outdated'
      else 'stored' end as outcome
    from incoming left join open on id = "roomId"
    left join standing on (room_id, for_crew, standing.t) = ("roomId", "forCrew", incoming.t)
  )
  ${VERDICT}`;

export const BATCH_STATEMENTS: Record<RoomWrite["kind"], string> = {
  join: JOINS,
  pos: POINTS,
  status: STATUSES,
};

export const ANNOUNCE_STATEMENT = notify("json_array_elements_text($1) with ordinality");
