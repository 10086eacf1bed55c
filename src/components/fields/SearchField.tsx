import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "@/constants/theme";

import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { InputBox } from "./InputBox";

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      leading={<Icon name="search" color="textSecondary" size={18} />}
      trailing={
        value !== "" && (
          <IconButton
            label={t("common.clearSearch")}
            icon="x"
            color="textSecondary"
            iconSize={18}
            onPress={() => onChangeText("")}
          />
        )
      }
      boxStyle={styles.box}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget + 2, paddingRight: 0 },
});
