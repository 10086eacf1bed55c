import { useIsPro } from "@/hooks/queries";

import { LockedInsights } from "./LockedInsights";
import { MonthlyInsights } from "./MonthlyInsights";

export function InsightsScreen() {
  return useIsPro() ? <MonthlyInsights /> : <LockedInsights />;
}
