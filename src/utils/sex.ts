import type { Sex } from "@/api/generated";
import { i18n } from "@/i18n";

/** Keepers count animals as males.females.unsexed. */
export const SEX_NOTATIONS: Record<Sex, string> = { male: "1.0", female: "0.1", unknown: "0.0.1" };

/** "0.1 Weiblich" */
export function formatSex(sex: Sex): string {
  return `${SEX_NOTATIONS[sex]} ${i18n.t(`common.sex.${sex}`)}`;
}
