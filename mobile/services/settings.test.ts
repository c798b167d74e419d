import { createMemoryKeyValues } from "../../test/stand-ins/memoryKeyValues";
import { openSettings, SETTINGS_KEY } from "./settings";

test("a fresh install shares nothing", async () => {
  const settings = await openSettings(createMemoryKeyValues());
  expect(settings.getState()).toMatchObject({
    shareWithCrew: false,
    groupCode: "",
    bandHeightM: 100,
  });
});

test("changes made at once all survive a restart", async () => {
  const keyValues = createMemoryKeyValues();
  const settings = await openSettings(keyValues);
  await Promise.all([settings.update({ units: "imperial" }), settings.update({ autoTrim: false })]);
  expect((await openSettings(keyValues)).getState()).toMatchObject({
    units: "imperial",
    autoTrim: false,
  });
});

test("one unreadable value loses no other", async () => {
  const settings = await openSettings(
    createMemoryKeyValues({ [SETTINGS_KEY]: '{"bandHeightM":0,"groupCode":"MEADOW"}' }),
  );
  expect(settings.getState()).toMatchObject({ bandHeightM: 100, groupCode: "MEADOW" });
});

test("a change that could not be stored is not shown", async () => {
  const settings = await openSettings({
    getItem: async () => null,
    setItem: () => Promise.reject(new Error("full")),
  });
  await expect(settings.update({ units: "imperial" })).rejects.toThrow("full");
  expect(settings.getState().units).toBe("metric");
});
