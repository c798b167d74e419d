import { Icon } from "./Icon";
import { ListRow, type RowText } from "./ListRow";

type Props = RowText & { chosen: boolean; onPress: () => unknown };

export const RadioRow = ({ chosen, ...row }: Props) => (
  <ListRow
    {...row}
    role="radio"
    aria-checked={chosen}
    end={
      <Icon
        name={chosen ? "radiobox-marked" : "radiobox-blank"}
        size={26}
        tone={chosen ? "primary" : "muted"}
      />
    }
  />
);
