export { buildPages as default } from "../../../dev/builds";
