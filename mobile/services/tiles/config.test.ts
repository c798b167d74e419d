import { serveTileFolder } from "../../../test/stand-ins/tileFolder";
import { createTilesPhone, whenState } from "../../../test/stand-ins/tilesRig";
import { openConfig } from "./config";

let first, second, phone;

beforeEach(async () => {
  [first, second] = await Promise.all([serveTileFolder(), serveTileFolder()]);
  phone = await createTilesPhone(first.url);
});
afterEach(() => [first, second].forEach((server) => server.close()));

test("uses the build's address until signal lets the server answer", async () => {
  phone.online.setState(false);
  phone.tilePorts.builtInTileUrl = second.config.tileUrl;
  const config = await openConfig(phone);
  expect(config.getState()).toMatchObject({ tileUrl: second.config.tileUrl, downloadable: true });

  phone.online.setState(true);
  expect(await whenState(config, ({ retentionDays }) => retentionDays)).toEqual(first.config);
});

test("remembers the answer for a start without signal", async () => {
  await (await openConfig(phone)).refresh();
  phone.online.setState(false);
  expect((await openConfig(phone)).getState()).toEqual(first.config);
});

test("follows the choice of server", async () => {
  const config = await openConfig(phone);
  await config.refresh();
  await phone.settings.update({ serverUrl: second.url });
  expect(await whenState(config, ({ tileUrl }) => tileUrl !== first.config.tileUrl)).toEqual(
    second.config,
  );
});

test("keeps the last answer when the next makes no sense", async () => {
  const config = await openConfig(phone);
  await config.refresh();
  const answer = first.config;
  first.config = { hotel: "Sign in to the Wi-Fi" };
  await config.refresh();
  expect(config.getState()).toEqual(answer);
});
