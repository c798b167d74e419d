import { StyleSheet, View } from "react-native";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Mark } from "../ui/Mark";
import { Words } from "../ui/Words";

export const Edition = () => (
  <View style={styles.edition}>
    <Mark height={72} />
    <Words kind="brand" tone="onSky">
      Crownline
    </Words>
    <Words tone="onSky">Version {useRuntime().appVersion}</Words>
  </View>
);

const styles = StyleSheet.create({
  edition: { alignItems: "center" },
});
