import { useState } from "react";
import { useStore } from "zustand";
import { type Conditions, conditions } from "../phone/conditions";
import { notePhoneEvent, phoneEvents } from "../phone/events";
import { journey } from "../phone/sensors";
import { readReplayFile } from "../simulator/replayFile";

const SWITCHES = {
  barometer: "Barometer",
  signal: "Phone signal",
  otherBalloons: "Other balloons",
  storageFull: "Storage full",
} as const;

type ChoiceProps<Name extends keyof Conditions> = {
  name: Name;
  label: string;
  options: [Conditions[Name], string][];
};

const Choice = <Name extends keyof Conditions>({ name, label, options }: ChoiceProps<Name>) => {
  const chosen = useStore(conditions, (current) => current[name]);
  return (
    <fieldset>
      <legend>{label}</legend>
      {options.map(([value, text]) => (
        <button
          key={text}
          aria-pressed={value === chosen}
          onClick={() => conditions.setState({ [name]: value })}
        >
          {text}
        </button>
      ))}
    </fieldset>
  );
};

const chooseReplay = async (file: File | undefined) => {
  if (!file) return;
  try {
    journey.setState({ chosen: { name: file.name, readings: readReplayFile(await file.text()) } });
  } catch (error) {
    notePhoneEvent(`${file.name}: ${error instanceof Error ? error.message : error}`);
  }
};

type Props = { loadDemoData: () => Promise<void> };

export const Controls = ({ loadDemoData }: Props) => {
  const current = useStore(conditions);
  const { chosen, startedAt } = useStore(journey);
  const latestEvent = useStore(phoneEvents, (events) => events.at(-1));
  const [loading, setLoading] = useState(false);
  const load = async () => {
    setLoading(true);
    await loadDemoData();
    location.reload();
  };

  return (
    <>
      <h1>Flight simulator</h1>
      <p>Start a recording on the phone, and this flies it.</p>
      <Choice
        name="speed"
        label="Simulation speed"
        options={[1, 5, 10, 30].map((speed) => [speed, `${speed}×`])}
      />
      <fieldset disabled={startedAt !== null}>
        <legend>Flight</legend>
        <button aria-pressed={!chosen} onClick={() => journey.setState({ chosen: null })}>
          Simulated
        </button>
        <label className="file" data-chosen={Boolean(chosen)}>
          {chosen?.name ?? "Replay a CSV file…"}
          <input
            type="file"
            aria-label="Replay a CSV file"
            onChange={({ target }) =>
              void chooseReplay(target.files?.[0]).then(() => (target.value = ""))
            }
          />
        </label>
      </fieldset>
      <Choice
        name="gps"
        label="GPS quality"
        options={[
          ["good", "Good"],
          ["weak", "Weak"],
          ["none", "No fix"],
          ["wrongDate", "Wrong date"],
        ]}
      />
      <Choice
        name="permission"
        label="Location"
        options={[
          ["always", "Always"],
          ["foreground", "While in use"],
          ["approximate", "Approximate"],
          ["denied", "Denied"],
          ["switchedOff", "Off"],
        ]}
      />
      <fieldset className="switches">
        <legend>Phone</legend>
        {(Object.keys(SWITCHES) as (keyof typeof SWITCHES)[]).map((name) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={current[name]}
              onChange={({ target }) => conditions.setState({ [name]: target.checked })}
            />
            {SWITCHES[name]}
          </label>
        ))}
      </fieldset>
      <button disabled={loading} onClick={load}>
        {loading ? "Loading…" : "Load demo data"}
      </button>
      {latestEvent && <output>{latestEvent}</output>}
    </>
  );
};
