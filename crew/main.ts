import "@fontsource/barlow/500.css";
import "@fontsource/barlow/700.css";
import "@fontsource/barlow-semi-condensed/latin-700.css";
import { unitsFor } from "@crownline/core/display/units";
import { KEY_PATTERN } from "@crownline/core/protocol/limits";
import { SECOND_MS } from "@crownline/core/time";
import { onPress, part, write } from "./dom";
import { createFlightMap } from "./map/flightMap";
import { showCover } from "./panel/cover";
import { showFigures } from "./panel/figures";
import { showHeading } from "./panel/heading";
import { copyPosition, showPosition } from "./panel/position";
import { showProfile } from "./panel/profile";
import { createViewer } from "./panel/viewer";
import { createWindTable } from "./panel/winds";
import { inFeet, windsOpen } from "./preferences";
import { createSighting } from "./room/sight";
import { watchRoom } from "./room/watchRoom";

const follow = (roomId: string) => {
  let frame = 0;
  /** Once a frame however much arrives, and never while the page is hidden. */
  const redraw = () => {
    cancelAnimationFrame(frame);
    frame = requestAnimationFrame(draw);
  };

  const watch = watchRoom(roomId, redraw);
  const sightIn = createSighting(watch);
  const viewer = createViewer(redraw);
  const showMap = createFlightMap();
  const showWinds = createWindTable();

  /** All that changes with time alone. */
  const drawAges = () => {
    const sight = sightIn(unitsFor(inFeet.isOn() ? "imperial" : "metric"));
    showCover(sight ? null : watch.room.status === "removed" ? "removed" : watch.link);
    if (!sight) return null;
    showHeading(sight);
    showPosition(sight);
    showWinds(sight, windsOpen.isOn());
    return sight;
  };

  const draw = () => {
    const sight = drawAges();
    if (!sight) return;
    write("units", sight.units.altitude.symbol);
    part("units").setAttribute("aria-label", inFeet.isOn() ? "Switch to metres" : "Switch to feet");
    showFigures(sight);
    viewer.show(sight);
    showProfile(sight);
    showMap(sight, viewer.position());
  };

  const flip = (choice: { toggle(): void }) => () => {
    choice.toggle();
    redraw();
  };
  onPress("units", flip(inFeet));
  // The whole card is the target, for a finger in a moving car.
  onPress("winds", flip(windsOpen));
  onPress("copy", copyPosition);
  addEventListener("resize", redraw);
  setInterval(drawAges, SECOND_MS);
};

// Messaging apps take a sentence's full stop or bracket for part of the link.
const roomId = location.pathname.replace(/^\/f\/|\W+$/g, "").toLowerCase();
if (KEY_PATTERN.test(roomId)) follow(roomId);
else showCover("badLink");
