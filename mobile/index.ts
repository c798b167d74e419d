import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Crownline } from "./components/shell/Crownline";
import { defineLocationTask } from "./services/device/locationTask";
import { NativeMap } from "./services/device/map/NativeMap";
import { NativeDatePicker } from "./services/device/NativeDatePicker";
import { openPhone } from "./services/device/phone";
import { startRuntime } from "./services/runtime";
import { onceSuccessful } from "./utils/onceSuccessful";

const phone = openPhone();
const openRuntime = onceSuccessful(() => startRuntime(phone));
const views = { MapView: NativeMap, DatePicker: NativeDatePicker };

// A headless start runs this file, and mounts no screen.
defineLocationTask(async (fixes) => (await openRuntime()).deliver(fixes));

registerRootComponent(() => createElement(Crownline, { openRuntime, views }));
