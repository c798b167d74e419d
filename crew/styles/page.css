@import "leaflet/dist/leaflet.css";
@import "./base.css";
@import "./heading.css";
@import "./panel.css";
@import "./winds.css";
@import "./map.css";
@import "./layout.css";
