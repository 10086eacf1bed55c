import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormatters } from "@/context/FormatContext";
import { useDeviceLocale } from "@/context/LocaleContext";
import { useServices } from "@/context/ServicesContext";
import type { JobWithClient } from "@/db/jobRepository";
import { buildFileName } from "@/documents/fileName";
import { buildQuoteMessage } from "@/documents/messages";
import type { QuoteFacts } from "@/documents/quoteFacts";
import { buildQuoteHtml } from "@/documents/quoteHtml";
import { useBusiness } from "@/hooks/queries";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useConfirm } from "@/hooks/useConfirm";
import { getPaperSize } from "@/services/paper";

export function useShareQuote({ job, client }: JobWithClient) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing, pdfPrinter } = useServices();
  const { regionCode } = useDeviceLocale();
  const { formatDate, formatMoney } = useFormatters();
  const confirmAction = useConfirm();
  const { businessName } = useBusiness().settings;

  const facts: QuoteFacts = {
    businessName,
    nickname: client.nickname,
    date: formatDate(job.date, "longDayWithYear"),
    notes: job.notes,
    price: formatMoney(job.quotedPrice),
  };

  async function promptForBusinessName(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("pdf.nameMissingTitle"),
      message: t("pdf.nameMissingMessage"),
      confirmLabel: t("pdf.addName"),
    });
    if (isConfirmed) navigation.navigate("BusinessDefaults", { focusesBusinessName: true });
  }

  async function printAndShare(): Promise<void> {
    await sharing.shareFile({
      name: buildFileName([t("pdf.title"), client.nickname, job.date], "pdf"),
      mimeType: "application/pdf",
      content: await pdfPrinter.printHtml(buildQuoteHtml(facts, t), getPaperSize(regionCode)),
      encoding: "base64",
    });
  }

  return {
    shareText: useAsyncAction(
      () => sharing.shareText(buildQuoteMessage(facts, t)),
      t("common.couldNotShare"),
    ),
    sharePdf: useAsyncAction(
      businessName.trim() === "" ? promptForBusinessName : printAndShare,
      t("pdf.failed"),
    ),
  };
}
