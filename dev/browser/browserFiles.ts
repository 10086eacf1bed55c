import { addPageRule } from "@/services/paper";
import type { DocumentPicker, PdfPrinter, SharedFile, Sharing } from "@/services/services";

import { createElement, showDialog } from "./browserDialogs";

/** A page cannot create a PDF file, so this passes the HTML on for browserSharing to display. */
export const browserPdfPrinter: PdfPrinter = {
  printHtml: (html) => Promise.resolve(addPageRule(html)),
};

function downloadFile({ name, mimeType, content }: SharedFile): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  createElement("a", { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export const browserSharing: Sharing = {
  async shareText(message) {
    await showDialog("Share", message, ["Close"]);
  },

  async shareFile(file) {
    if (file.mimeType !== "application/pdf") return downloadFile(file);
    await showDialog(
      file.name,
      createElement("iframe", { srcdoc: file.content, title: file.name }),
      ["Close"],
    );
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = createElement("input", { type: "file" });
      input.addEventListener("cancel", () => resolve(null));
      input.addEventListener("change", () => {
        const file = input.files?.[0];
        resolve(file ? { uri: URL.createObjectURL(file), byteCount: file.size } : null);
      });
      input.click();
    }),
  readText: async (uri) => (await fetch(uri)).text(),
  releaseDocument: (uri) => URL.revokeObjectURL(uri),
};
