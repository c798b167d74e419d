import { formatCount } from "@crownline/core/display/figures";
import type { ImportResult } from "../../services/transfer/importTracks";
import { ActionButton } from "../ui/ActionButton";
import { Sheet } from "../ui/Sheet";
import { ImportResultRow } from "./ImportResultRow";

// What needs the pilot comes first.
const ORDER: ImportResult["outcome"][] = ["refused", "toReview", "added", "alreadyLogged"];

type Props = { results: readonly ImportResult[]; onClose: () => void };

export const ImportResults = ({ results, onClose }: Props) => {
  const withOutcome = (wanted: ImportResult["outcome"]) =>
    results.filter(({ outcome }) => outcome === wanted);
  const added = withOutcome("added").length;
  return (
    <Sheet
      title={`${added > 0 ? formatCount(added, "flight") : "No flights"} added`}
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      {ORDER.flatMap(withOutcome).map((result, index) => (
        <ImportResultRow key={index} result={result} onLeave={onClose} />
      ))}
    </Sheet>
  );
};
