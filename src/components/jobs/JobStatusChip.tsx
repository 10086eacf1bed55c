import { useTranslation } from "react-i18next";

import type { JobStatus } from "@/domain/job";

import { Chip } from "../Chip";

const STATUS_TONES = { quote: "outline", planned: "accent", logged: "neutral" } as const;

export function JobStatusChip({ status }: { status: JobStatus }) {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
