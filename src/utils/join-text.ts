type TextPart = string | null | undefined | false;

/** Joins the parts that have a value: "Königspython · Pastel". */
export function joinDetails(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the parts that have a value into an accessible name: "Nala, Weiblich". */
export function joinLabels(...parts: TextPart[]): string {
  return parts.filter(Boolean).join(", ");
}
