import type { ClutchDetail, MatingItem } from "@/api/generated";

export function createMating(overrides: Partial<MatingItem> = {}): MatingItem {
  return {
    id: "5d0c7c1e-3f0a-4b56-9a53-0d6a1f1c2b01",
    maleId: null,
    maleName: "Balu",
    femaleId: "5d0c7c1e-3f0a-4b56-9a53-0d6a1f1c2b02",
    femaleName: "Nala",
    species: null,
    customSpeciesName: "Königspython",
    isLiveBearing: false,
    date: "2026-02-14",
    note: "",
    clutchCount: 1,
    ...overrides,
  };
}

export function createClutch(overrides: Partial<ClutchDetail> = {}): ClutchDetail {
  const mating = createMating();
  return {
    id: "5d0c7c1e-3f0a-4b56-9a53-0d6a1f1c2b03",
    code: "2026-04",
    matingId: mating.id,
    mating,
    isLitter: false,
    laidDate: "2026-06-01",
    eggs: 6,
    fertile: 5,
    incubTempC: 31.5,
    status: "incubating",
    hatchedCount: 0,
    hatchDate: null,
    hatchWindow: { start: "2026-07-26", end: "2026-08-05" },
    note: "",
    reminderDate: null,
    hatchlingIds: [],
    missingProfileCount: 0,
    suggestedNamePrefix: "KP",
    actions: ["fail", "record_hatch"],
    ...overrides,
  };
}
