import { pressureAbove } from "../flight/lift";
import { fieldAir } from "./fieldAir";

test("on a standard day, a forecast for a hill gives the standard air in the valley", () => {
  const air = fieldAir(
    { temperatureC: 5.25, surfacePressureHpa: 845.56 },
    { forecastM: 1500, fieldM: 500 },
  );
  expect(air.tempC).toBeCloseTo(11.75);
  expect(air.qnhHpa).toBeCloseTo(1013.25, 1);
});

test("in hard frost at a high field, the QNH leads back to the pressure that is really there", () => {
  const { qnhHpa } = fieldAir(
    { temperatureC: -20, surfacePressureHpa: 840 },
    { forecastM: 1500, fieldM: 1500 },
  );
  expect(pressureAbove(qnhHpa, 1500)).toBeCloseTo(840);
});

test("gives nothing without a pressure", () => {
  expect(
    fieldAir({ temperatureC: 5, surfacePressureHpa: null }, { forecastM: 0, fieldM: 0 }),
  ).toBeNull();
});
