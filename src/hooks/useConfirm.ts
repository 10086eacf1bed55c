import { useTranslation } from "react-i18next";

import { useServices } from "@/context/ServicesContext";
import type { ConfirmOptions } from "@/services/services";

type ConfirmRequest = Omit<ConfirmOptions, "cancelLabel"> & { cancelLabel?: string };

export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  return (request) => dialogs.confirm({ cancelLabel: t("common.cancel"), ...request });
}
