export { PortionSheet as default } from "@/components/records/portion-sheet";
