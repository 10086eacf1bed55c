import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import { createId } from "@/lib/id";

import { useAsyncAction } from "./useAsyncAction";

/** Opens the document picker, then the Restore screen for the chosen file. */
export function usePickBackup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { documentPicker } = useServices();

  return useAsyncAction(async () => {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) return;
    navigation.navigate("Restore", { source: "file", pickId: createId(), ...pickedDocument });
  }, t("restore.pickFailed"));
}
