import { ActivityIndicator } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { InfoRow, type InfoRowProps } from "./InfoRow";
import { Touchable } from "./Touchable";

type MenuRowProps = InfoRowProps & { onPress: () => void; isBusy?: boolean };

export function MenuRow({ onPress, isBusy, ...rowProps }: MenuRowProps) {
  const { colors } = useTheme();
  const trailingIcon = isBusy ? (
    <ActivityIndicator aria-hidden color={colors.accent} />
  ) : (
    <Icon name="chevron-right" color="textSecondary" />
  );
  return (
    <Touchable
      label={`${rowProps.title}, ${rowProps.caption}`}
      onPress={onPress}
      aria-busy={isBusy}
    >
      <InfoRow {...rowProps} trailingIcon={trailingIcon} />
    </Touchable>
  );
}
