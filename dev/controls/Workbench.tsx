import { type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { HUB_URL } from "../phone/hubUrl";
import "./workbench.css";

// Matches the media query in workbench.css.
const DESKTOP_WIDTH = 900;

type Props = { controls: ReactNode; children: ReactNode };

/** On a desktop, a phone-sized frame with the controls beside it. On a phone, one small handle. */
export const Workbench = ({ controls, children }: Props) => {
  const desktop = useWindowDimensions().width >= DESKTOP_WIDTH;
  const [unfolded, setUnfolded] = useState(false);
  return (
    <div className="workbench">
      <link
        rel="stylesheet"
        href={`${HUB_URL}/dev/leaflet.css`}
        precedence="default"
        crossOrigin=""
      />
      {!desktop && (
        <button
          className="handle"
          aria-label="Simulator controls"
          aria-expanded={unfolded}
          onClick={() => setUnfolded(!unfolded)}
        />
      )}
      <main className="phone">{children}</main>
      {(desktop || unfolded) && <aside className="controls">{controls}</aside>}
    </div>
  );
};
