import type { BackupRecord } from "@crownline/core/formats/backup/records";
import { readOverlay } from "@crownline/core/formats/overlay/readOverlay";
import { blankFlight } from "@crownline/core/records/flight";
import { BLANK_LOAD_DRAFT } from "@crownline/core/records/load";
import type { Settings } from "@crownline/core/records/settings";

const T = Date.parse("2026-06-14T04:41:00Z");

export const SAMPLE_KML = `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<Placemark><name>Power line</name><LineString><coordinates>-1.77,51.42 -1.74,51.44</coordinates></LineString></Placemark>
<Placemark><name>Stud farm</name><Polygon><outerBoundaryIs><LinearRing>
<coordinates>-1.75,51.43 -1.74,51.43 -1.74,51.435 -1.75,51.43</coordinates>
</LinearRing></outerBoundaryIs></Polygon></Placemark>
</Document></kml>`;

/** None is the default. */
export const SAMPLE_SETTINGS: Settings = {
  units: "imperial",
  speedInKnots: true,
  bandHeightM: 150,
  mapType: "commercial",
  autoLanding: false,
  autoTrim: false,
  shareWithCrew: true,
  groupCode: "MEADOW",
  displayName: "Morning Star",
  serverUrl: "https://club.example",
};

/** One of each type. */
export const SAMPLE_RECORDS: BackupRecord[] = [
  {
    type: "balloon",
    value: {
      id: "star",
      name: "Morning Star",
      registration: "G-STAR",
      volumeM3: 2600,
      emptyWeightKg: 250.5,
      maxEnvelopeTempC: 100,
      maxTakeoffMassKg: 816,
      burners: 2,
      tanks: 3,
      createdAt: T,
    },
  },
  {
    type: "flight",
    value: {
      ...blankFlight("dawn", "saved", T),
      stoppedAt: T + 4000,
      takeoffAt: T + 2000,
      landingAt: T + 4000,
      balloonId: "star",
      balloonName: "Morning Star",
      balloonRegistration: "G-STAR",
      passengers: 3,
      site: "Château-d’Œx",
      landingPlace: "Mill field",
      notes: 'Veers right, {"above"} 300 m\n佐賀 🎈 \\',
      pilotFunction: "instructor",
      night: true,
      distanceM: 13.1,
      maxAltM: 134.25,
      maxClimbMs: 1.5,
      maxSinkMs: 0,
      outline: [
        [51.4201, -1.7599, 131],
        [51.4202, -1.7598, 134],
      ],
    },
  },
  {
    type: "track",
    value: {
      flightId: "dawn",
      t: [T, T + 2000, T + 4000],
      lat: [51.42, 51.4201, 51.4202],
      lon: [-1.76, -1.7599, -1.7598],
      altM: [130, 131.25, 134.25],
      gpsAltM: [130, 133, 135],
      baroAltM: [null, 131.25, 134.25],
      accuracyM: [8, 5, 4],
      speedMs: [0, 6.4, 6.5],
      headingDeg: [0, 31, 32],
      vSpeedMs: [null, 0.6, 1.5],
    },
  },
  {
    type: "overlay",
    value: {
      ...readOverlay(new TextEncoder().encode(SAMPLE_KML)),
      id: "hazards",
      name: "Hazards",
      fileName: "Hazards.kml",
      visible: false,
      colour: "#C62828",
      createdAt: T,
    },
  },
  {
    type: "offlineArea",
    value: {
      id: "downs",
      name: "The Downs",
      bounds: [-1.77, 51.41, -1.73, 51.44],
      minZoom: 8,
      maxZoom: 9,
      tileCount: 2,
      storedCount: 0,
      bytes: 0,
      status: "failed",
      problem: "missing",
      createdAt: T,
    },
  },
  {
    type: "load",
    value: {
      id: "full",
      flightId: "dawn",
      savedAt: T,
      balloonId: "sold",
      balloonName: "Harlequin",
      emptyWeightKg: 250,
      envelopeTempC: 100,
      maxTakeoffMassKg: null,
      ambientTempC: 15,
      elevationM: 0,
      pressureHpa: 1013,
      liftKg: 725.3,
      ceiling: { altM: 600, tempC: 11.1, liftKg: 716 },
      limit: "ceiling",
      limitKg: 716,
      fuelKg: 60,
      pilotKg: 80,
      passengersKg: [70, 75, 75],
      occupantsKg: 300,
      takeoffMassKg: 610,
      payloadKg: 106,
    },
  },
  {
    type: "loadDraft",
    value: { id: 1, fields: { ...BLANK_LOAD_DRAFT, balloonId: "star", pilotKg: 80 } },
  },
];
