import { EVERY_FLIGHT } from "@crownline/core/logbook/search";
import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { FlightList } from "../../components/logbook/FlightList";
import { LogbookSearch } from "../../components/logbook/LogbookSearch";
import { describeSearch } from "../../components/logbook/searchWording";
import { TotalsBand } from "../../components/logbook/TotalsBand";
import { TransferMenu } from "../../components/transfer/TransferMenu";
import { IconAction } from "../../components/ui/IconAction";
import { Loaded } from "../../components/ui/Loaded";
import { Screen } from "../../components/ui/Screen";
import { useLogbook } from "../../hooks/flights/useLogbook";

const Logbook = () => {
  const [query, setQuery] = useState(EVERY_FLIGHT);
  // The typed letter shows at once, and the list follows.
  const listed = useDeferredValue(query);
  const logbook = useLogbook(listed);
  const openTotals = () =>
    router.navigate({
      pathname: "/logbook/totals",
      params: { text: query.text, from: query.from ?? "", to: query.to ?? "" },
    });

  return (
    <Screen
      title="Logbook"
      bare={logbook.data !== undefined}
      actions={
        <>
          <IconAction
            icon="plus"
            label="Add flight"
            tone="onSky"
            onPress={() => router.navigate("/flights/new")}
          />
          <TransferMenu />
        </>
      }
    >
      <Loaded query={logbook} what="your logbook">
        {(found) => (
          <>
            {found.logbookSize > 0 && (
              <>
                <TotalsBand flights={found.flights} onPress={openTotals} />
                <LogbookSearch query={query} onChange={setQuery} />
              </>
            )}
            <FlightList
              found={found}
              searched={found.logbookSize > 0 ? describeSearch(listed) : ""}
              onSearch={setQuery}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default Logbook;
