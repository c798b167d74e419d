import { type LogbookRow, withMonthHeadings } from "@crownline/core/logbook/months";
import {
  EVERY_FLIGHT,
  type Found,
  type LogbookQuery,
  matchExcerpt,
} from "@crownline/core/logbook/search";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useFocusEffect } from "expo-router";
import { memo, useCallback, useEffect, useMemo, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { COLUMN, GUTTER } from "../../theme/tokens";
import { formatMonth } from "../../utils/dates";
import { ActionButton } from "../ui/ActionButton";
import { Notice } from "../ui/Notice";
import { StateCard } from "../ui/StateCard";
import { ListCell } from "./ListCell";
import { ListHeading } from "./ListHeading";
import { NoFlights } from "./NoFlights";
import { SavedFlightCard } from "./SavedFlightCard";
import { UnreviewedFlights } from "./UnreviewedFlights";

const keyOf = (row: LogbookRow) => (typeof row === "number" ? String(row) : row.id);
const kindOf = (row: LogbookRow) => typeof row;

type Props = {
  found: Found;
  /** The search in words. Empty when there is none. */
  searched: string;
  onSearch: (query: LogbookQuery) => void;
};

const List = ({ found: { flights, words, isApproximate }, searched, onSearch }: Props) => {
  const { bottom } = useSafeAreaInsets();
  const list = useRef<FlashListRef<LogbookRow>>(null);
  const rows = useMemo(() => withMonthHeadings(flights), [flights]);
  useEffect(() => list.current?.scrollToTop(), [searched]);

  // Where a covered screen has no size, FlashList measures its rows as empty and draws them all.
  const column = useRef<View>(null);
  const [place, setPlace] = useState({ isHidden: false, topRow: 0 });
  useFocusEffect(
    useCallback(() => {
      setPlace((last) => (last.isHidden ? { ...last, isHidden: false } : last));
      return () => {
        if (column.current?.getBoundingClientRect().width !== 0) return;
        setPlace({ isHidden: true, topRow: list.current?.getFirstVisibleIndex() ?? 0 });
      };
    }, []),
  );
  if (place.isHidden) return null;

  const approximation =
    isApproximate && rows.length > 0 ? (
      <Notice title="No exact match. These are spelt alike." style={styles.notice} />
    ) : null;
  const noMatch = (
    <StateCard
      icon="magnify-close"
      title="No flights match"
      hint={`Nothing was found for ${searched}. Try fewer words or other dates.`}
    >
      <ActionButton label="Clear search" look="tint" onPress={() => onSearch(EVERY_FLIGHT)} />
    </StateCard>
  );

  return (
    <View ref={column} collapsable={false} style={styles.column}>
      <FlashList
        ref={list}
        data={rows}
        initialScrollIndex={place.topRow > 0 && place.topRow < rows.length ? place.topRow : null}
        keyExtractor={keyOf}
        CellRendererComponent={ListCell}
        getItemType={kindOf}
        renderItem={({ item }) =>
          typeof item === "number" ? (
            <ListHeading>{formatMonth(item)}</ListHeading>
          ) : (
            <SavedFlightCard flight={item} excerpt={matchExcerpt(item, words)} />
          )
        }
        ListHeaderComponent={searched ? approximation : <UnreviewedFlights />}
        ListEmptyComponent={searched ? noMatch : <NoFlights />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingTop: 4,
          paddingBottom: bottom + GUTTER,
        }}
      />
    </View>
  );
};

export const FlightList = memo(List);

const styles = StyleSheet.create({
  column: { ...COLUMN, flex: 1 },
  notice: { marginBottom: 6 },
});
