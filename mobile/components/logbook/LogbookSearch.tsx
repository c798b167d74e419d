import type { LogbookQuery } from "@crownline/core/logbook/search";
import { useState } from "react";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";
import { usePalette } from "../../theme/palette";
import { COLUMN, FONT, GAP, GUTTER, RADIUS, SHADOW, TARGET } from "../../theme/tokens";
import { Icon } from "../ui/Icon";
import { IconAction } from "../ui/IconAction";
import { Words } from "../ui/Words";
import { DateRangeSheet } from "./DateRangeSheet";
import { describeRange } from "./searchWording";

type Props = { query: LogbookQuery; onChange: (query: LogbookQuery) => void };

export const LogbookSearch = ({ query, onChange }: Props) => {
  const palette = usePalette();
  const [choosingDates, setChoosingDates] = useState(false);
  const range = describeRange(query);
  const change = (part: Partial<LogbookQuery>) => onChange({ ...query, ...part });
  const chooseDates = () => {
    Keyboard.dismiss();
    setChoosingDates(true);
  };

  return (
    <View style={styles.frame}>
      <View style={[styles.box, { backgroundColor: palette.card }]}>
        <View style={styles.row}>
          <Icon name="magnify" tone="ink" />
          <TextInput
            role="searchbox"
            aria-label="Search flights"
            placeholder="Site, notes or balloon"
            placeholderTextColor={palette.muted}
            value={query.text}
            onChangeText={(text) => change({ text })}
            maxLength={100}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            maxFontSizeMultiplier={1.5}
            style={[styles.input, { color: palette.ink }]}
          />
          {query.text !== "" && (
            <IconAction
              icon="close"
              label="Clear text"
              tone="muted"
              onPress={() => change({ text: "" })}
            />
          )}
          <IconAction icon="calendar-range" label="Choose dates" onPress={chooseDates} />
        </View>
        {range !== "" && (
          <View style={[styles.row, { backgroundColor: palette.tint }]}>
            <Words kind="strong" tone="primary" style={styles.range}>
              {range}
            </Words>
            <IconAction
              icon="close"
              label="Clear dates"
              onPress={() => change({ from: null, to: null })}
            />
          </View>
        )}
      </View>
      {choosingDates && (
        <DateRangeSheet range={query} onChoose={change} onClose={() => setChoosingDates(false)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { ...COLUMN, paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 8 },
  box: { ...SHADOW, borderRadius: RADIUS.control, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", paddingLeft: GAP },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET.ground,
    paddingHorizontal: 8,
    fontFamily: FONT.medium,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  range: { flex: 1 },
});
