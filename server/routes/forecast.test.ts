import { forecastSchema } from "@crownline/core/protocol/forecast";
import { DAY_MS, HOUR_MS, toIso } from "@crownline/core/time";
import { queryOnce } from "../../test/scratchDatabase";
import { openForecastRig } from "../../test/server/forecastRig";

let rig;
beforeAll(async () => void (rig = await openForecastRig()));
afterAll(() => rig.close());
beforeEach(async () => {
  rig.clock.advance(3 * DAY_MS);
  rig.source.calls.length = 0;
  rig.source.answerWith();
  await queryOnce(rig.databaseUrl, "delete from forecast_spending");
});

const HERE = "/forecast?lat=52.63&lon=-0.7";
const get = async (path, { url = rig.url, from = "192.0.2.1" } = {}) => {
  const response = await fetch(url + path, { headers: { "x-forwarded-for": from } });
  return { status: response.status, body: await response.json() };
};
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const fieldAt = (lat, count = 20) =>
  `/forecast/field?lat=${times(count, () => lat)}&lon=${times(count, (lon) => lon)}`;

test("gives a grid cell's winds, still for 48 hours ahead at the end of its hour in the cache", async () => {
  const fetchedAt = toIso(rig.clock.now());
  await get(HERE);
  rig.clock.advance(HOUR_MS - 1);
  const forecast = forecastSchema.parse((await get(HERE, { url: rig.otherUrl })).body);

  expect(forecast).toMatchObject({ lat: 52.65, lon: -0.7, fetchedAt });
  expect(Date.parse(forecast.hourly.at(-1).t) - rig.clock.now()).toBeGreaterThan(48 * HOUR_MS);
  expect(JSON.stringify(forecast)).not.toContain("null");
  expect(rig.source.calls.map((call) => Object.fromEntries(call))).toMatchObject([
    { latitude: "52.65", longitude: "-0.7", wind_speed_unit: "ms", timeformat: "unixtime" },
  ]);

  rig.clock.advance(1);
  expect((await get(HERE)).body.fetchedAt).toBe(toIso(rig.clock.now()));
});

test("200 pilots at one field, behind one address and on two instances, cost one call", async () => {
  const replies = await Promise.all(
    times(200, (pilot) =>
      get(`/forecast?lat=${52.64 + pilot / 1e4}&lon=-0.7`, {
        url: pilot % 2 ? rig.url : rig.otherUrl,
      }),
    ),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
  expect(rig.source.placesAsked()).toBe(1);
});

test("a field is one call, for the cells that are not cached", async () => {
  await get("/forecast?lat=40&lon=3");
  const { body } = await get(fieldAt(40));
  expect(body.forecasts.map(({ lon }) => lon)).toEqual(times(20, (lon) => lon));
  expect([rig.source.calls.length, rig.source.placesAsked()]).toEqual([2, 20]);
});

test.each([
  ["refuses", (response) => response.writeHead(429).end('{"error":true}')],
  ["is overloaded", (response) => response.writeHead(503).end()],
  ["hangs up", (response) => response.destroy()],
  ["sends half a reply", (response, reply) => response.end(reply.slice(0, 900))],
  ["sends a web page", (response) => response.end("<html>Sign in</html>")],
  ["sends too many places", (response, reply) => response.end(`[${reply},${reply}]`)],
  ["sends no values", (response) => response.end('{"elevation":1,"hourly":{"time":[1]}}')],
])(
  "when the source %s, the last good forecast is served with its true age",
  async (_fault, answer) => {
    const good = await get(HERE);
    rig.clock.advance(5 * HOUR_MS);
    rig.source.answerWith(answer);
    expect(await get(HERE, { url: rig.otherUrl })).toEqual(good);

    rig.clock.advance(2 * DAY_MS);
    expect(await get(HERE)).toMatchObject({ status: 503, body: { code: "unavailable" } });
    rig.source.answerWith();
    expect((await get(HERE)).body.fetchedAt).toBe(toIso(rig.clock.now()));
  },
);

test("a slow source does not hold up a pilot for whom there is an older forecast", async () => {
  const good = await get(HERE);
  rig.clock.advance(2 * HOUR_MS);
  const held = rig.source.holdNextCall();
  expect(await get(HERE)).toEqual(good);
  (await held)();
  // Calls are made in turn, so this one ends after the held one.
  await get("/forecast?lat=0&lon=0");
  expect((await get(HERE)).body.fetchedAt).toBe(toIso(rig.clock.now()));
  expect(rig.source.calls).toHaveLength(3);
});

test("losing the connection that holds the lock loses no forecast", async () => {
  const held = rig.source.holdNextCall();
  const reply = get(HERE);
  const release = await held;
  const { rowCount } = await queryOnce(
    rig.databaseUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and state = 'idle in transaction' and query like '%forecasts%'`,
  );
  release();
  expect([rowCount, (await reply).status]).toEqual([1, 200]);
});

test.each([
  "/forecast",
  "/forecast?lat=52",
  "/forecast?lat=&lon=",
  "/forecast?lat=91&lon=0",
  "/forecast?lat=0&lon=-180.1",
  "/forecast?lat=NaN&lon=0",
  "/forecast?lat=0x10&lon=0",
  "/forecast?lat=52,5&lon=0,7",
  "/forecast?lat=1&lat=2&lon=0",
  "/forecast/field?lat=1,2&lon=1",
  fieldAt(1, 21),
])("%s gets 400 and costs nothing", async (path) => {
  expect(await get(path)).toMatchObject({ status: 400, body: { code: "malformed" } });
  expect(rig.source.calls).toEqual([]);
});

test("one client runs out of new fields, on every instance, while others carry on", async () => {
  const statuses = [];
  for (let lat = 0; lat < 10; lat++) {
    const from = `2001:db8:0:${lat}::1`;
    statuses.push(
      (await get(fieldAt(lat), { url: lat % 2 ? rig.url : rig.otherUrl, from })).status,
    );
  }
  expect(statuses).toEqual([...times(8, () => 200), 429, 429]);
  expect(rig.source.placesAsked()).toBe(160);

  const from = "2001:db8::2";
  expect((await get(fieldAt(0), { from })).status).toBe(200);
  expect((await get(HERE, { from })).status).toBe(200);
  expect((await get(fieldAt(9))).status).toBe(200);
});

test("forgets forecasts that have run out", async () => {
  await get(fieldAt(10));
  rig.clock.advance(3 * DAY_MS);
  await get(HERE);
  expect((await queryOnce(rig.databaseUrl, "select cell from forecasts")).rows).toEqual([
    { cell: "52.65,-0.7" },
  ]);
});
