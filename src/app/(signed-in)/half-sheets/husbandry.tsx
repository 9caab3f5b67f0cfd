export { HusbandrySheet as default } from "@/components/animals/husbandry-sheet";
