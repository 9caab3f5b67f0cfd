/** A route's top-level directory decides whether it is presented as a sheet. */
const SHEET_HEIGHT_RATIOS: Record<string, number> = { sheets: 0.92, "half-sheets": 0.6 };
/** These can open on top of a sheet, where iOS would show a pushed screen behind it. */
export const MODAL_ROUTE_NAMES = ["crop-photo", "photo-viewer"];

export function getSheetHeightRatio(routeName: string): number | undefined {
  const [directory = ""] = routeName.split("/");
  return SHEET_HEIGHT_RATIOS[directory];
}

export function isModalRoute(routeName: string): boolean {
  return MODAL_ROUTE_NAMES.includes(routeName) || getSheetHeightRatio(routeName) !== undefined;
}
