import { toIso } from "@crownline/core/time";
import { Client } from "pg";
import {
  connectClient,
  connectCrew,
  connectPilot,
  deleteRoom,
  fetchRoom,
  until,
} from "../../test/server/clients";
import { createDeployment } from "../../test/server/deployment";
import { startRelay } from "../../test/stand-ins/relay";
import { listenTo } from "./listen";

let deployment, relay, relayedUrl, now;
beforeEach(async () => {
  deployment = await createDeployment();
  const url = new URL(deployment.databaseUrl);
  relay = await startRelay({ host: url.hostname, port: Number(url.port || 5432) });
  url.host = `127.0.0.1:${relay.port}`;
  relayedUrl = url.href;
  now = deployment.clock.now();
});
afterEach(() => deployment.close().then(relay.close));

const healthOf = async ({ url }) => (await fetch(`${url}/health`)).status;

test("acknowledges nothing while PostgreSQL is away, and recovers by itself", async () => {
  const server = await deployment.start({ DATABASE_URL: relayedUrl });
  const pilot = await connectPilot(server.url);
  await pilot.report(now - 5000);

  relay.refuse(true);
  expect(await pilot.report(now)).toMatchObject({ code: "unavailable", of: "pos", t: toIso(now) });
  expect(await healthOf(server)).toBe(503);

  relay.refuse(false);
  await until(async () => (await healthOf(server)) === 200);
  expect(await pilot.report(now)).toMatchObject({ type: "ack" });
  expect((await fetchRoom(server.url, pilot.roomId)).points).toHaveLength(2);
});

test("an instance that was cut off listens again, and makes up for what it missed", async () => {
  const [cutOff, other] = [
    await deployment.start({ DATABASE_URL: relayedUrl }),
    await deployment.start(),
  ];
  const pilot = await connectPilot(other.url, { groupCode: "OUTAGE" });
  const friend = await connectPilot(cutOff.url, { groupCode: "OUTAGE" });
  const crew = await connectCrew(cutOff.url, pilot.roomId);
  await pilot.report(now - 10_000);
  await Promise.all([friend.next("others"), crew.next("pos")]);

  relay.refuse(true);
  await pilot.report(now - 5000);
  relay.refuse(false);

  await crew.next("joined");
  expect((await friend.next("others")).positions).toMatchObject([{ t: toIso(now - 5000) }]);
  await pilot.report(now);
  expect(await crew.next("pos")).toMatchObject({ t: toIso(now) });
});

test("a listening connection that goes silent is replaced", async () => {
  const [onPayload, onReconnect] = [jest.fn(), jest.fn()];
  const config = { connectionString: relayedUrl, query_timeout: 2000 };
  const stop = await listenTo(config, "probe", { onPayload, onReconnect });
  const ending = jest.spyOn(Client.prototype, "end");
  relay.goSilent(true);
  await until(() => ending.mock.calls.length > 0);
  relay.goSilent(false);

  await until(() => onReconnect.mock.calls.length > 0);
  await deployment.query("notify probe, 'back'");
  await until(() => onPayload.mock.calls.length > 0);
  expect(onPayload).toHaveBeenCalledWith("back");
  await stop();
});

test("the log tells of failures, but holds no key, room id, group code, name or position", async () => {
  let log = "";
  const logTo = { write: (line) => void (log += line) };
  const { url } = await deployment.start({ DATABASE_URL: relayedUrl }, { logTo });
  const { roomId, writeKey, report } = await connectPilot(url, { groupCode: "HUSHHUSH" });
  const useEverything = async () => {
    await report(now, { lat: 46.35, lon: 12.85 });
    for (const path of [`rooms/${roomId}`, `f/${roomId}`, `x/${roomId}`, `f/${roomId}%`]) {
      await fetch(`${url}/${path}`);
    }
    await fetch(`${url}/forecast?lat=46.35&lon=12.85`);
    await (
      await connectClient(`${url}/f/${roomId}`)
    ).closed;
    await deleteRoom(url, roomId, writeKey);
  };
  await useEverything();
  relay.refuse(true);
  await useEverything();

  expect(log).toMatch(/A batch could not be stored[^]*A request failed/);
  expect(log).not.toMatch(RegExp(`${roomId}|${writeKey}|HUSH|Morning|46\\.35|12\\.85`));
});
