import { unitsFor } from "../display/units";
import { boundsInFrame, formatExtent, frameBetween, moveCorner } from "./areaFrame";
import { projector } from "./mercator";

const FRAME = { left: 0.2, top: 0.3, right: 0.7, bottom: 0.8 };
const SIZE = { width: 400, height: 500 };

test("a drag draws the same rectangle in any direction", () => {
  expect(frameBetween({ x: 0.7, y: 0.3 }, { x: 0.2, y: 0.8 })).toEqual(FRAME);
  expect(frameBetween({ x: 0.7, y: 0.8 }, { x: 0.2, y: 0.3 })).toEqual(FRAME);
});

test("a corner can neither pass the others nor leave the map", () => {
  const moved = moveCorner(FRAME, { across: "left", down: "top" }, { x: 3, y: -3 });
  expect(moved.left).toBeLessThan(moved.right);
  expect(moved.top).toBeGreaterThan(0);
});

test("the area is what lies under the rectangle, and stays small across the date line", () => {
  const framing = { centre: { lat: -16.8, lon: -179.99 }, zoom: 10.4 };
  const [west, south, east, north] = boundsInFrame(FRAME, framing, SIZE);
  const project = projector(framing, SIZE);
  expect(project({ lat: north, lon: west })).toEqual({
    x: expect.closeTo(80),
    y: expect.closeTo(150),
  });
  expect(project({ lat: south, lon: east })).toEqual({
    x: expect.closeTo(280),
    y: expect.closeTo(400),
  });
  expect([Math.floor(west), Math.ceil(east)]).toEqual([179, 181]);
});

test("the extent follows the units", () => {
  const bounds = [8, 59.5, 9, 60.5];
  expect(formatExtent(bounds, unitsFor("metric").distance)).toBe("56 × 111");
  expect(formatExtent(bounds, unitsFor("imperial").distance)).toBe("35 × 69");
});
