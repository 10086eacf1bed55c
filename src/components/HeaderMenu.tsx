import { useNavigation } from "@react-navigation/native";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { useSheetState } from "@/hooks/useSheetState";

import { IconButton } from "./IconButton";
import type { Choice } from "./sheet/ChoiceRow";
import { ChoiceSheet } from "./sheet/ChoiceSheet";

/** Sets the title of the native header, and adds a button that opens choices. */
export function HeaderMenu({ title, choices }: { title: string; choices: Choice[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheetState();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => (
        <IconButton
          label={t("common.moreActions")}
          icon="more-horizontal"
          iconSize={24}
          onPress={sheet.openSheet}
        />
      ),
    });
  }, [navigation, title, t, sheet.openSheet]);

  return <ChoiceSheet title={title} choices={choices} state={sheet} />;
}
