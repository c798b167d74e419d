import { unitsFor } from "@crownline/core/display/units";
import { fileName } from "@crownline/core/formats/export/fileName";
import { writeLogbookCsv } from "@crownline/core/formats/export/logbookCsv";
import { Refusal } from "@crownline/core/formats/refusal";
import type { OutgoingFile } from "../../types/files";
import type { Foundation } from "../foundation";
import { listLoggedFlights } from "../storage/transferredFlights";

type Needs = Pick<Foundation, "database" | "settings" | "clock">;

export const spreadsheetFile = ({ database, settings, clock }: Needs): OutgoingFile => ({
  name: fileName("Crownline logbook", clock.now(), "csv"),
  mimeType: "text/csv",
  write: async (append) => {
    const flights = await listLoggedFlights(database);
    if (flights.length === 0) throw new Refusal("There are no saved flights to export yet.");
    await append(writeLogbookCsv(flights, unitsFor(settings.getState().units)));
  },
});
