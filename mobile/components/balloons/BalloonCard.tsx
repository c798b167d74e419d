import { formatCount, formatValue } from "@crownline/core/display/figures";
import { dotted } from "@crownline/core/logbook/wording";
import type { Balloon } from "@crownline/core/records/balloon";
import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useUnits } from "../../hooks/settings/useUnits";
import { GAP } from "../../theme/tokens";
import { Card } from "../ui/Card";
import { Columns } from "../ui/Columns";
import { Figure } from "../ui/Figure";
import { Icon } from "../ui/Icon";
import { RoundIcon } from "../ui/RoundIcon";
import { Touchable } from "../ui/Touchable";
import { Words } from "../ui/Words";

type Props = { balloon: Balloon };

export const BalloonCard = ({ balloon }: Props) => {
  const { volume, mass, temperature } = useUnits();
  const details = [
    balloon.registration,
    formatCount(balloon.burners, "burner"),
    formatCount(balloon.tanks, "tank"),
  ];
  const figures = [
    { label: "Volume", stored: balloon.volumeM3, unit: volume },
    { label: "Empty", stored: balloon.emptyWeightKg, unit: mass },
    { label: "Max temp", stored: balloon.maxEnvelopeTempC, unit: temperature },
  ];
  return (
    <Touchable onPress={() => router.navigate(`/balloons/${balloon.id}`)}>
      <Card>
        <View style={styles.heading}>
          <RoundIcon name="airballoon-outline" size={52} />
          <View style={styles.names}>
            <Words kind="heading" numberOfLines={2}>
              {balloon.name}
            </Words>
            <Words kind="small" tone="muted">
              {dotted(...details)}
            </Words>
          </View>
          <Icon name="chevron-right" tone="muted" />
        </View>
        <Columns>
          {figures.map(({ label, stored, unit }) => (
            <Figure
              key={label}
              label={label}
              value={formatValue(stored, unit)}
              unit={unit.symbol}
              size={21}
            />
          ))}
        </Columns>
      </Card>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: GAP },
  names: { flex: 1 },
});
