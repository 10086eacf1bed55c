import type { ColorName } from "@/constants/theme";
import type { Trend } from "@/domain/clients";

import { Icon, type IconName } from "./Icon";

const TREND_ICONS: Record<Trend, { name: IconName; color: ColorName }> = {
  up: { name: "trending-up", color: "success" },
  down: { name: "trending-down", color: "warning" },
  flat: { name: "arrow-right", color: "textSecondary" },
};

export function TrendIcon({ trend, size }: { trend: Trend; size: number }) {
  return <Icon {...TREND_ICONS[trend]} size={size} />;
}
