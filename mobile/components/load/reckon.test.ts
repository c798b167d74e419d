import { unitsFor } from "@crownline/core/display/units";
import { BLANK_LOAD_DRAFT } from "@crownline/core/records/load";
import fc from "fast-check";
import { loadRules } from "./loadRules";
import { verdictOnDraft } from "./loadWords";
import { reckon } from "./reckon";

const METRIC = unitsFor("metric");
const BALLOON = {
  id: "b",
  name: "Morning Star",
  volumeM3: 2600,
  emptyWeightKg: 250,
  maxEnvelopeTempC: 100,
  maxTakeoffMassKg: null,
};
const CHECK_3 = {
  ...BLANK_LOAD_DRAFT,
  balloonId: "b",
  ambientTempC: 15,
  pressureKind: "field",
  fieldPressureHpa: 1013,
  fuelKg: 60,
  pilotKg: 100,
  passengers: [{ weightKg: 120 }, { weightKg: 80 }],
};

const work = (changes = {}, balloonChanges = {}) => {
  const balloons = [{ ...BALLOON, ...balloonChanges }];
  return reckon({ ...CHECK_3, ...changes }, loadRules(METRIC, balloons), balloons);
};
const verdict = (...changes) => verdictOnDraft(work(...changes), METRIC, true);
const atElevation = (elevationM) => ({ pressureKind: "qnh", qnhHpa: 1013.25, elevationM });

test("2,600 m³ at 15 °C and 1013 hPa lifts 725 kg", () => {
  const { load } = work();
  expect(load.liftKg).toBeCloseTo(725.3, 1);
  expect(load.payloadKg).toBeCloseTo(115.3, 1);
  expect(verdict()).toEqual({
    kind: "good",
    title: "115 kg to spare",
    detail: "Limited by lift at the field, 725 kg",
  });
});

test("a manufacturer's worked example gives 426 kg", () => {
  const volumeM3 = unitsFor("imperial").volume.toStored(65_000);
  expect(
    verdict({ ...atElevation(300), ambientTempC: 20, ceilingM: 3000 }, { volumeM3 }).detail,
  ).toBe("Limited by lift at 3,000 m, 426 kg");
});

test("a field at 1,500 m leaves 605 kg", () => {
  expect(work(atElevation(1500)).liftKg).toBeCloseTo(605.4, 0);
  expect(verdict(atElevation(1500))).toMatchObject({ kind: "danger", title: "Too heavy by 5 kg" });
  expect(work({ ...atElevation(1500), qnhHpa: 990 }).liftKg).toBeCloseTo(591, 0);
});

test("frost and fields below sea level are accepted", () => {
  expect(work({ ambientTempC: -10 }).liftKg).toBeCloseTo(1027.9, 0);
  expect(work(atElevation(-400)).liftKg).toBeCloseTo(760.5, 0);
});

test("a typed temperature aloft replaces the standard lapse rate", () => {
  const planned = { ...atElevation(0), ceilingM: 1000 };
  expect(work(planned).load.ceiling.tempC).toBe(8.5);
  expect(work({ ...planned, tempAloftC: 18 }).load.limitKg).toBeCloseTo(614.4, 0);
});

test("the maximum take-off mass counts when it is the lower", () => {
  expect(verdict({}, { maxTakeoffMassKg: 600 })).toEqual({
    kind: "danger",
    title: "Too heavy by 10 kg",
    detail: "Limited by max take-off mass, 600 kg",
  });
  expect(verdict({}, { maxTakeoffMassKg: 610 }).kind).toBe("warning");
  expect(verdict({}, { maxTakeoffMassKg: 609.9 }).title).toBe("Too heavy by 1 kg");
  expect(work({}, { maxTakeoffMassKg: 800 }).load.limit).toBe("field");
});

test.each([
  ["Next: Balloon", { balloonId: "deleted" }],
  ["Next: Field elevation", atElevation(null)],
  ["Next: Field elevation", { ceilingM: 1000 }],
  ["Next: Temperature", { ambientTempC: null }],
  ["Check: Temperature", { ambientTempC: 40 }, { maxEnvelopeTempC: 60 }],
  ["Check: QNH", { ...atElevation(1500), qnhHpa: 845 }],
  ["Check: QNH", { ...atElevation(0), qnhHpa: NaN }],
  ["Check: Pressure at the field", { elevationM: 1500 }],
  ["Check: Ceiling", { ...atElevation(900), ceilingM: 500 }],
  ["Check: Ceiling", { ...atElevation(900), ceilingM: NaN }],
  ["Next: Ceiling", { tempAloftC: 5 }],
  ["Check: Air aloft", { ...atElevation(0), ceilingM: 1000, tempAloftC: -9 }],
  ["Check: Fuel", { fuelKg: 0 }],
  ["Next: Passenger weights", { passengers: [{ weightKg: null }] }],
  ["Check: Passenger weights", { passengers: [{ weightKg: -70 }] }],
])("%s, and no margin, for %j", (title, ...changes) => {
  expect(verdict(...changes)).toMatchObject({ kind: "info", title });
});

test.each([
  ["an empty QNH", { ...atElevation(0), qnhHpa: null }, /^Enter the QNH/],
  ["a field pressure that may be the QNH", { elevationM: 250 }, /is the QNH$/],
])("a margin that rests on %s is not green", (_name, air, detail) => {
  expect(verdict({ ...air, fuelKg: 160 })).toEqual({
    kind: "warning",
    title: "Perhaps 15 kg to spare",
    detail: expect.stringMatching(detail),
  });
  expect(verdict({ ...air, fuelKg: 140 }).kind).toBe("good");
  expect(verdict({ ...air, fuelKg: 180 }).kind).toBe("danger");
});

test("the pressure that is not chosen is ignored", () => {
  expect(verdict({ qnhHpa: NaN }).kind).toBe("good");
  expect(verdict({ ...atElevation(0), fieldPressureHpa: 3 }).kind).toBe("good");
});

test("a green margin is within every limit", () => {
  const between = (min, max) =>
    fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
  fc.assert(
    fc.property(
      between(-20, 40),
      between(100, 4000),
      between(400, 900),
      (ambientTempC, ceilingM, maxTakeoffMassKg) => {
        const changes = [{ ...atElevation(0), ambientTempC, ceilingM }, { maxTakeoffMassKg }];
        const { liftKg, ceiling } = work(...changes).load;
        expect(verdict(...changes).kind === "good").toBe(
          Math.min(liftKg, ceiling.liftKg, maxTakeoffMassKg) >= 611,
        );
      },
    ),
    { seed: 1 },
  );
});
