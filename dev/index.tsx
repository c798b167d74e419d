import "@expo/metro-runtime";
import { Crownline } from "@crownline/mobile/components/shell/Crownline";
import { registerRootComponent } from "expo";
import { Controls } from "./controls/Controls";
import { Workbench } from "./controls/Workbench";
import { loadDemoData, openRuntime } from "./simulatedRuntime";
import { BrowserDatePicker } from "./views/BrowserDatePicker";
import { LeafletMap } from "./views/LeafletMap";

const views = { MapView: LeafletMap, DatePicker: BrowserDatePicker };

const DevApp = () => (
  <Workbench controls={<Controls loadDemoData={() => loadDemoData()} />}>
    <Crownline openRuntime={openRuntime} views={views} />
  </Workbench>
);

registerRootComponent(DevApp);
