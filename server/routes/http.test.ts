import { configReplySchema, roomReplySchema } from "@crownline/core/protocol/replies";
import { toIso } from "@crownline/core/time";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  connectCrew,
  connectPilot,
  deleteRoom,
  fetchRoom,
  newFlightKeys,
} from "../../test/server/clients";
import { createDeployment } from "../../test/server/deployment";

const TILE_URL = "http://tiles.example.org:8080/basic/{z}/{x}/{y}.png";
const crewPageFolder = mkdtempSync(join(tmpdir(), "crownline-"));

let deployment, url, now;
beforeAll(async () => {
  mkdirSync(join(crewPageFolder, "assets"));
  writeFileSync(join(crewPageFolder, "index.html"), "<title>Crew</title>");
  writeFileSync(join(crewPageFolder, "assets/page-1.js"), "start()");
  deployment = await createDeployment();
  ({ url } = await deployment.start({ TILE_URL, RETENTION_DAYS: "7" }, { crewPageFolder }));
  now = deployment.clock.now();
});
afterAll(async () => {
  await deployment.close();
  rmSync(crewPageFolder, { recursive: true });
});

describe("GET /rooms/:roomId", () => {
  test("gives the track oldest first, each time once, from a cursor", async () => {
    const pilot = await connectPilot(url);
    await pilot.report(now, { vSpeedMs: 2 });
    await pilot.report(now - 5000);
    expect(await pilot.report(now, { altM: 9 })).toMatchObject({ type: "ack" });

    const place = { lat: 51.45, lon: -2.6, altM: 420 };
    const points = [
      { t: toIso(now - 5000), ...place },
      { t: toIso(now), ...place, vSpeedMs: 2 },
    ];
    expect(roomReplySchema.parse(await fetchRoom(url, pilot.roomId))).toStrictEqual({
      name: "Morning Star",
      status: "waiting",
      statusAt: null,
      bandHeightM: 100,
      serverTime: toIso(now),
      points,
    });
    const rest = await fetchRoom(url, pilot.roomId, `?after=${points[0].t}`);
    expect(rest.points).toEqual(points.slice(1));
  });

  test("compresses a long track, and lets no cache keep it", async () => {
    const { roomId } = await connectPilot(url);
    await deployment.query(
      `insert into points (room_id, t, lat, lon, alt_m, for_crew, name)
       select $1, t, 1, 2, 3, true, '' from generate_series(1, 1000) t`,
      [roomId],
    );
    const response = await fetch(`${url}/rooms/${roomId}`);
    expect(response.headers.get("content-encoding")).toBe("gzip");
    expect(response.headers.get("cache-control")).toBe("no-store");
    expect((await response.json()).points).toHaveLength(1000);
  });

  test.each([
    ["0".repeat(32), 404, "not_found"],
    ["cut-short", 404, "not_found"],
    [`${"0".repeat(32)}?after=yesterday`, 400, "malformed"],
  ])("answers %s with %i", async (path, status, code) => {
    const response = await fetch(`${url}/rooms/${path}`);
    expect([response.status, (await response.json()).code]).toEqual([status, code]);
  });
});

describe("DELETE /rooms/:roomId", () => {
  test("needs the room's own write key", async () => {
    const { roomId, report } = await connectPilot(url);
    await report(now);
    expect((await deleteRoom(url, roomId, "")).status).toBe(401);
    expect((await deleteRoom(url, roomId, roomId)).status).toBe(403);
    expect((await deleteRoom(url, roomId, newFlightKeys().writeKey)).status).toBe(403);
    expect((await fetchRoom(url, roomId)).points).toHaveLength(1);
  });

  test("removes the flight for good, and tells the crew", async () => {
    const { roomId, writeKey, report, declare } = await connectPilot(url);
    const crew = await connectCrew(url, roomId);
    await report(now);
    await declare(now, "landed");

    expect((await deleteRoom(url, roomId, writeKey)).status).toBe(204);
    await crew.next("removed");
    expect(await report(now + 1)).toMatchObject({ code: "room_removed" });
    expect(await fetchRoom(url, roomId)).toMatchObject({ code: "room_removed" });
    for (const table of ["points", "statuses"]) {
      expect(await deployment.query(`select from ${table} where room_id = $1`, [roomId])).toEqual(
        [],
      );
    }
    expect((await deleteRoom(url, roomId, writeKey)).status).toBe(204);
  });

  test("may be called from another origin", async () => {
    const { headers } = await fetch(`${url}/rooms/${"0".repeat(32)}`, {
      method: "OPTIONS",
      headers: {
        origin: "http://localhost:8081",
        "access-control-request-method": "DELETE",
        "access-control-request-headers": "authorization",
      },
    });
    expect(Object.fromEntries(headers)).toMatchObject({
      "access-control-allow-origin": "*",
      "access-control-allow-methods": expect.stringContaining("DELETE"),
      "access-control-allow-headers": "authorization",
    });
  });
});

test("the crew page may load tiles, and does not give its address away", async () => {
  const page = await fetch(`${url}/f/${newFlightKeys().roomId}`);
  expect(await page.text()).toBe("<title>Crew</title>");
  expect(page.headers.get("cache-control")).toBe("no-cache");
  expect(page.headers.get("referrer-policy")).toBe("strict-origin");
  const policy = page.headers.get("content-security-policy").split(";");
  expect(policy).toContain("default-src 'self'");
  expect(policy).toContain("img-src 'self' data: http://tiles.example.org:8080");
  expect(policy).not.toContain("upgrade-insecure-requests");

  const asset = await fetch(`${url}/assets/page-1.js`);
  expect(await asset.text()).toBe("start()");
  expect(asset.headers.get("cache-control")).toContain("immutable");
  expect((await fetch(`${url}/assets/missing.js`)).status).toBe(404);
});

test("/config allows downloads from any tile server but OpenStreetMap's own", async () => {
  const configOf = async (at) =>
    configReplySchema.parse(await (await fetch(`${at}/config`)).json());
  expect(await configOf(url)).toEqual({
    tileUrl: TILE_URL,
    attribution: "© OpenStreetMap contributors",
    downloadable: true,
    retentionDays: 7,
  });
  const other = await deployment.start({
    TILE_URL: "https://tile.openstreetmap.org/{z}/{x}/{y}.png",
  });
  expect(await configOf(other.url)).toMatchObject({ downloadable: false });
});

test("a forwarded address has a limit of its own only if the proxy is trusted", async () => {
  const remainingFor = async (env) => {
    const server = await deployment.start(env);
    const ask = (address) =>
      fetch(`${server.url}/rooms/x`, { headers: { "x-forwarded-for": address } });
    await ask("192.0.2.1");
    return (await ask("192.0.2.2")).headers.get("x-ratelimit-remaining");
  };
  expect(await remainingFor({})).toBe("4998");
  expect(await remainingFor({ TRUST_PROXY: "loopback" })).toBe("4999");
});
