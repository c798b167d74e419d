import { formatAge, formatValue } from "@crownline/core/display/figures";
import { MINUTE_MS } from "@crownline/core/time";
import { useCallback, useEffect, useRef } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useNow } from "../../hooks/useNow";
import { useUnits } from "../../hooks/settings/useUnits";
import type { BandRow } from "../../services/scene/scene";
import { RADIUS, TARGET } from "../../theme/tokens";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";
import { WIND_ROW_HEIGHT, WIND_TEXT_SCALE, WindRow } from "./WindRow";

const HEADER_HEIGHT = 28;
const FOOTER_HEIGHT = 20;
const ROWS = { fewest: 2, most: 7 };
const DIGIT_WIDTH = 9;

type Props = {
  bands: readonly BandRow[];
  currentBand: number;
  maxHeight: number;
  onFold: () => void;
};

export const WindTable = ({ bands, currentBand, maxHeight, onFold }: Props) => {
  const { altitude, speed } = useUnits();
  const now = useNow();
  const list = useRef<ScrollView>(null);

  const lenders = [...new Set(bands.flatMap(({ wind }) => wind?.measuredBy ?? []))];
  const rowsThatFit = Math.round((maxHeight - HEADER_HEIGHT - FOOTER_HEIGHT) / WIND_ROW_HEIGHT);
  const rowsShown = Math.max(ROWS.fewest, Math.min(ROWS.most, rowsThatFit));
  const rowsHidden = bands.length - rowsShown;
  const altitudeWidth = (formatValue(bands[0]?.fromAltM, altitude).length + 1) * DIGIT_WIDTH;

  const firstRow = bands.findIndex(({ band }) => band === currentBand) - Math.floor(rowsShown / 2);
  const showCurrentBand = useCallback(
    () => list.current?.scrollTo({ y: Math.max(0, firstRow) * WIND_ROW_HEIGHT, animated: false }),
    [firstRow],
  );
  useEffect(showCurrentBand, [showCurrentBand]);

  const ageOf = (t: number) => (now - t < MINUTE_MS ? "now" : formatAge(now - t));
  return (
    <Card flush role="region" aria-label="Winds" style={styles.table}>
      <Touchable
        aria-label="Fold the wind table"
        onPress={onFold}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.line, { height: HEADER_HEIGHT }]}>
        <Words kind="label" tone="muted" {...WIND_TEXT_SCALE} style={styles.text}>
          Winds · {altitude.symbol} · to · {speed.symbol}
        </Words>
        <Icon name="chevron-down" size={18} tone="muted" />
      </View>
      <ScrollView
        ref={list}
        tabIndex={0}
        onLayout={showCurrentBand}
        snapToInterval={WIND_ROW_HEIGHT}
        style={{ maxHeight: rowsShown * WIND_ROW_HEIGHT }}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onFold}>
          {bands.map(({ band, fromAltM, wind }) => (
            <WindRow
              key={band}
              band={band}
              fromAltM={fromAltM}
              isCurrent={band === currentBand}
              towardsDeg={wind?.towardsDeg}
              speedMs={wind?.speedMs}
              age={wind ? ageOf(wind.measuredAt) : undefined}
              measuredBy={wind?.measuredBy}
              altitudeWidth={altitudeWidth}
            />
          ))}
        </Pressable>
      </ScrollView>
      {(lenders.length > 0 || rowsHidden > 0) && (
        <View style={[styles.line, styles.footer]}>
          {lenders.length > 0 && (
            <>
              <Icon name="account" size={14} />
              <Words kind="fine" tone="primary" {...WIND_TEXT_SCALE} style={styles.text}>
                From {lenders.length === 1 ? lenders[0] : `${lenders.length} pilots nearby`}
              </Words>
            </>
          )}
          {rowsHidden > 0 && (
            <>
              <Icon name="unfold-more-horizontal" size={14} tone="muted" />
              <Words kind="fine" tone="muted" {...WIND_TEXT_SCALE}>
                {rowsHidden} more
              </Words>
            </>
          )}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  table: { minHeight: TARGET.flight, paddingBottom: 4, borderRadius: RADIUS.control },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 10,
    paddingRight: 6,
    pointerEvents: "none",
  },
  footer: { height: FOOTER_HEIGHT, justifyContent: "flex-end", gap: 2, paddingRight: 10 },
  // With no width of its own, a long name cannot widen the table.
  text: { flexGrow: 1, width: 0 },
});
