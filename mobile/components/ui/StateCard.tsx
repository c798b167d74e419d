import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "./Card";
import type { IconName } from "./Icon";
import { RoundIcon } from "./RoundIcon";
import { Words } from "./Words";

type Props = { icon: IconName; title: string; hint: string; children?: ReactNode };

/** An empty, offline or error state: what happened, what to do next, and buttons to do it. */
export const StateCard = ({ icon, title, hint, children }: Props) => (
  <Card>
    <View style={styles.message}>
      <RoundIcon name={icon} size={64} />
      <Words kind="title" role="heading" centred>
        {title}
      </Words>
      <Words tone="muted" centred>
        {hint}
      </Words>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: 6, padding: 8 },
});
