import { DAY_MS } from "@crownline/core/time";
import { connectPilot } from "../../test/server/clients";
import { createDeployment } from "../../test/server/deployment";

let deployment;
beforeAll(async () => void (deployment = await createDeployment()));
afterAll(() => deployment.close());

test("keeps a crew's track for RETENTION_DAYS, and a group's for ten minutes", async () => {
  const { clock, start, query } = deployment;
  const { url } = await start();
  const fly = async (name, sharing = {}) =>
    (await connectPilot(url, sharing)).report(clock.now(), { name });
  await fly("Old");
  clock.advance(1);
  await fly("Kept");
  await fly("Group alone", { groupCode: "ALONE", withCrew: false });

  clock.advance(3 * DAY_MS);
  await (await start({ RETENTION_DAYS: "3" })).close();
  expect(await query("select name from points")).toEqual([{ name: "Kept" }]);
});
