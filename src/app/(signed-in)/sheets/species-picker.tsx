export { SpeciesPickerSheet as default } from "@/components/species/species-picker-sheet";
