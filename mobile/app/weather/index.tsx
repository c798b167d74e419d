export { WeatherMap as default } from "../../components/weather/WeatherMap";
