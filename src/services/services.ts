import type { ComponentType, ReactNode } from "react";

import type { Database } from "@/db/database";
import type { CalendarDate } from "@/lib/calendar";

import type { Billing } from "./billing";

export type SharedFile = {
  name: string;
  mimeType: string;
  content: string;
  encoding: "utf8" | "base64";
};

/** Both calls resolve in the same way whether the user sent something or cancelled. */
export type Sharing = {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

export type PickedDocument = { uri: string; byteCount: number };

export type DocumentPicker = {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  readText(uri: string): Promise<string>;
  /** Frees the app's copy of a picked document. The user's original is never touched. */
  releaseDocument(uri: string): void;
};

export type PaperSize = "letter" | "a4";

export type PdfPrinter = {
  /** Resolves to the PDF file in base64. */
  printHtml(html: string, paperSize: PaperSize): Promise<string>;
};

export type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
};

export type Dialogs = {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
};

export type DatePickerProps = {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onError: () => void;
  /** Renders the control that opens the picker. */
  renderTrigger: (openPicker: () => void) => ReactNode;
};

/** Everything that the app needs from its platform. An entry point passes it to App. */
export type Services = {
  openDatabase: () => Database;
  billing: Billing;
  sharing: Sharing;
  documentPicker: DocumentPicker;
  pdfPrinter: PdfPrinter;
  dialogs: Dialogs;
  openSubscriptionSettings: () => Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
};
