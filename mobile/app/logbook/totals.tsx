import { router, useLocalSearchParams } from "expo-router";
import { NoFlights } from "../../components/logbook/NoFlights";
import { describeSearch } from "../../components/logbook/searchWording";
import { TotalsReport } from "../../components/logbook/TotalsReport";
import { ActionButton } from "../../components/ui/ActionButton";
import { Loaded } from "../../components/ui/Loaded";
import { Notice } from "../../components/ui/Notice";
import { Screen } from "../../components/ui/Screen";
import { useLogbook } from "../../hooks/flights/useLogbook";

const Totals = () => {
  const {
    text = "",
    from,
    to,
  } = useLocalSearchParams<{ text?: string; from?: string; to?: string }>();
  const query = { text, from: Number(from) || null, to: Number(to) || null };
  const logbook = useLogbook(query);
  return (
    <Screen title="Totals">
      <Loaded query={logbook} what="your logbook">
        {({ flights, logbookSize }) => (
          <>
            {flights.length < logbookSize && (
              <Notice
                icon="filter-variant"
                title="Only flights that match your search"
                detail={describeSearch(query)}
              >
                <ActionButton
                  label="Count all flights"
                  compact
                  onPress={() => router.setParams({ text: "", from: "", to: "" })}
                />
              </Notice>
            )}
            {logbookSize === 0 ? <NoFlights /> : <TotalsReport flights={flights} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default Totals;
