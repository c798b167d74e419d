import { startOpenMeteoStandIn } from "../../test/stand-ins/openMeteo";
import { askOpenMeteo } from "./openMeteo";

let source;
beforeEach(async () => void (source = await startOpenMeteoStandIn()));
afterEach(() => source.close());

const CELL = { lat: 47.45, lon: 13.5 };
const place = (elevation, hourly) => ({
  latitude: 47.46,
  longitude: 13.52,
  elevation,
  hourly: { time: [1781409600], ...hourly },
});
const ask = (reply, cells = [CELL]) => {
  source.answerWith((response) => response.end(JSON.stringify(reply)));
  return askOpenMeteo(source.url, cells, 0);
};

test("a level under the ground has no wind, and is told apart from one that is unknown", async () => {
  const [{ hourly }] = await ask(
    place(1050, {
      wind_speed_10m: [0],
      wind_direction_10m: [0],
      wind_speed_80m: [2],
      wind_direction_80m: [null],
      wind_speed_925hPa: [3],
      wind_direction_925hPa: [200],
      geopotential_height_925hPa: [790],
      wind_speed_850hPa: [5],
      wind_direction_850hPa: [360],
      geopotential_height_850hPa: [1490],
      temperature_2m: [-4],
    }),
  );
  expect(hourly).toEqual([
    {
      t: "2026-06-14T04:00:00.000Z",
      winds: {
        "10m": { speedMs: 0, fromDeg: 0, altM: 1060 },
        "80m": null,
        "925hPa": null,
        "850hPa": { speedMs: 5, fromDeg: 360, altM: 1490 },
        "700hPa": null,
      },
      belowGround: ["925hPa"],
      gustMs: null,
      temperatureC: -4,
      surfacePressureHpa: null,
      rainMm: null,
      visibilityM: null,
    },
  ]);
});

test("several places are matched by their order", async () => {
  const other = { lat: -33.9, lon: 151.2 };
  const reply = [place(1050, { precipitation: [0] }), place(20, { precipitation: [1] })];
  expect(await ask(reply, [CELL, other])).toMatchObject([
    { ...CELL, elevationM: 1050 },
    { ...other, elevationM: 20 },
  ]);
});

test.each([{ temperature_2m: [288] }, { surface_pressure: [101_300] }, { wind_gusts_10m: ["3"] }])(
  "refuses %j",
  (hourly) => expect(ask(place(0, hourly))).rejects.toThrow(),
);

test("keeps the key in a paid plan's address", async () => {
  await askOpenMeteo(`${source.url}?apikey=abc`, [CELL], 0);
  expect(source.calls[0].get("apikey")).toBe("abc");
});
