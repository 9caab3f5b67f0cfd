export { SelectionScreen as default } from "@/components/animals/selection-screen";
