/** Joins the non-blank lines of `text`, so that a preview spends none of its lines on gaps. */
export function joinLines(text: string, separator: string): string {
  return text
    .split("\n")
    .filter((line) => line.trim() !== "")
    .join(separator);
}
