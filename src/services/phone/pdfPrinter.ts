import { File } from "expo-file-system";
import { printToFileAsync, type FilePrintOptions } from "expo-print";
import { Platform } from "react-native";

import { rejectAfterTimeout } from "@/lib/timeout";

import { addPageRule, PAGE_MARGIN_POINTS, PAPER_POINTS } from "../paper";
import type { PdfPrinter } from "../services";

const PRINT_TIMEOUT_MS = 20_000;

/** iOS takes margins as an option and Android as CSS. Passing both could apply them twice. */
function buildPrintOptions(html: string): FilePrintOptions {
  if (Platform.OS !== "ios") return { html: addPageRule(html) };
  const margin = PAGE_MARGIN_POINTS;
  return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
}

export const pdfPrinter: PdfPrinter = {
  async printHtml(html, paperSize) {
    const { uri, base64 } = await rejectAfterTimeout(
      printToFileAsync({
        ...buildPrintOptions(html),
        ...PAPER_POINTS[paperSize],
        base64: true,
        textZoom: 100,
      }),
      PRINT_TIMEOUT_MS,
    );
    // expo-print writes a new file on every call and never deletes one.
    const temporaryFile = new File(uri);
    if (temporaryFile.exists) temporaryFile.delete();

    if (!base64) throw new Error(`printToFileAsync returned no base64 for ${uri}`);
    return base64;
  },
};
