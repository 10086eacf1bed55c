import { useEffect, useState, type PropsWithChildren } from "react";

import { saveEntitlement } from "@/db/entitlementRepository";
import { subscribeToForeground } from "@/hooks/appState";
import { useDatabaseWrite } from "@/hooks/useDatabaseWrite";
import {
  createSubscriptionManager,
  type SubscriptionManager,
} from "@/services/subscriptionManager";

import { createRequiredContext } from "./createRequiredContext";
import { useServices } from "./ServicesContext";

const [SubscriptionContext, useSubscriptionManager] =
  createRequiredContext<SubscriptionManager>("SubscriptionContext");

export { useSubscriptionManager };

/** Refreshes the entitlement at launch and on foreground, without delaying any screen. */
export function SubscriptionProvider({ children }: PropsWithChildren) {
  const { billing } = useServices();
  const runWrite = useDatabaseWrite();
  const [manager] = useState(() =>
    createSubscriptionManager(billing, (entitlement) =>
      runWrite((database, now) => saveEntitlement(database, entitlement, now)),
    ),
  );

  useEffect(() => {
    void manager.refreshEntitlement();
    return subscribeToForeground(() => void manager.refreshEntitlement());
  }, [manager]);

  return <SubscriptionContext value={manager}>{children}</SubscriptionContext>;
}
