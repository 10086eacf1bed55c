import type { DatePickerProps, Dialogs } from "@/services/services";

export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

/** Resolves to the label of the pressed button, or to "" when the dialog is dismissed. */
export function showDialog(
  title: string,
  content: string | HTMLElement,
  buttonLabels: string[],
): Promise<string> {
  const form = createElement("form", { method: "dialog" });
  form.append(
    ...buttonLabels.map((label) => createElement("button", { textContent: label, value: label })),
  );

  const dialog = createElement("dialog", { ariaLabel: title });
  const body = typeof content === "string" ? createElement("p", { textContent: content }) : content;
  dialog.append(createElement("h2", { textContent: title }), body, form);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener("close", () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export const browserDialogs: Dialogs = {
  confirm: async ({ title, message, cancelLabel, confirmLabel }) =>
    (await showDialog(title, message, [cancelLabel, confirmLabel])) === confirmLabel,
};

export function BrowserDatePicker({ value, onChange, renderTrigger }: DatePickerProps) {
  async function pickDate(): Promise<void> {
    const input = createElement("input", {
      type: "date",
      value,
      ariaLabel: "Date",
      required: true,
      min: "1900-01-01",
      max: "2100-12-31",
    });
    const buttonLabel = await showDialog("Date", input, ["Cancel", "OK"]);
    if (buttonLabel === "OK" && input.validity.valid) onChange(input.value);
  }

  return renderTrigger(pickDate);
}
