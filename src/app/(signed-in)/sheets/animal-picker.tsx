export { AnimalPickerSheet as default } from "@/components/animals/animal-picker-sheet";
