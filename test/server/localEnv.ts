/** Settings with which a server reaches nothing: `fetch` refuses port 9 without connecting. */
export const LOCAL_ENV = {
  HOST: "127.0.0.1",
  PORT: "0",
  TILE_URL: "http://127.0.0.1:9/{z}/{x}/{y}.png",
  FORECAST_URL: "http://127.0.0.1:9/",
};
