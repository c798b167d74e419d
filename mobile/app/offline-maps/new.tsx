export { NewArea as default } from "../../components/offline/NewArea";
