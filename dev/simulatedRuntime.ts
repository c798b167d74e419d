import { type Runtime, startRuntime } from "@crownline/mobile/services/runtime";
import { SETTINGS_KEY } from "@crownline/mobile/services/settings";
import { onceSuccessful } from "@crownline/mobile/utils/onceSuccessful";
import { seedFlights } from "./demo/flights";
import { DEMO_GROUP_CODE } from "./demo/morningFlight";
import { runOtherBalloons } from "./demo/otherBalloons";
import { seedOverlays } from "./demo/overlays";
import { openBrowserPhone } from "./phone/browserPhone";
import { conditions } from "./phone/conditions";
import { phoneEvents } from "./phone/events";
import { journey, runSensors } from "./phone/sensors";

export const openRuntime = onceSuccessful(async (): Promise<Runtime> => {
  const runtime = await startRuntime(await openBrowserPhone());
  if ((await runtime.keyValues.getItem(SETTINGS_KEY)) === null) {
    await runtime.settings.update({
      shareWithCrew: true,
      groupCode: DEMO_GROUP_CODE,
      displayName: "Morning Star",
    });
  }
  runSensors(runtime.deliver);
  runOtherBalloons(runtime.serverUrl);
  return runtime;
});

export const loadDemoData = async (count = 48): Promise<void> => {
  const runtime = await openRuntime();
  await seedFlights(runtime, { count });
  await seedOverlays(runtime);
};

const simulator = { openRuntime, loadDemoData, conditions, journey, phoneEvents };

declare global {
  interface Window {
    /** How browser tests work the controls. */
    simulator: typeof simulator;
  }
}

window.simulator = simulator;
