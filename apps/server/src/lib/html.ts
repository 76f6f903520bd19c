import escapeHtml from "escape-html";

export type Html = { readonly markup: string };

type HtmlValue = Html | Html[] | string | number | null | undefined | false;

const renderValue = (value: HtmlValue): string => {
  if (value === null || value === undefined || value === false) return "";
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return typeof value === "object" ? value.markup : escapeHtml(String(value));
};

/** A template tag that escapes every interpolated value except the results of other `html` templates. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): Html => ({
  markup: String.raw({ raw: strings }, ...values.map(renderValue)),
});
