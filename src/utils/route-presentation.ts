const SHEET_HEIGHT_RATIO = 0.92;
const HALF_SHEET_HEIGHT_RATIO = 0.6;

/** These can open on top of a sheet, where iOS would show a pushed screen behind it. */
export const MODAL_ROUTE_NAMES = ["crop-photo", "photo-viewer"];

/** A route's top-level directory decides whether it is presented as a sheet. */
export function getSheetHeightRatio(routeName: string, isLargeText = false): number | undefined {
  if (routeName.startsWith("sheets/")) return SHEET_HEIGHT_RATIO;
  if (!routeName.startsWith("half-sheets/")) return undefined;
  return isLargeText ? SHEET_HEIGHT_RATIO : HALF_SHEET_HEIGHT_RATIO;
}

export function isModalRoute(routeName: string): boolean {
  return MODAL_ROUTE_NAMES.includes(routeName) || getSheetHeightRatio(routeName) !== undefined;
}
