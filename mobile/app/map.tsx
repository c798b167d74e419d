export { LiveMap as default } from "../components/live/LiveMap";
