import { useTranslation } from "react-i18next";

import { useSubscriptionManager } from "@/context/SubscriptionContext";
import { useToastActions } from "@/context/ToastContext";

import { useAsyncAction } from "./useAsyncAction";

export function useRestorePurchases() {
  const { t } = useTranslation();
  const { restorePurchases } = useSubscriptionManager();
  const { showToast } = useToastActions();

  return useAsyncAction(async () => {
    const isRestored = await restorePurchases();
    showToast({
      message: t(isRestored ? "upgrade.nowPro" : "upgrade.nothingToRestore"),
      kind: isRestored ? "success" : "info",
    });
  }, t("upgrade.storeUnavailable"));
}
