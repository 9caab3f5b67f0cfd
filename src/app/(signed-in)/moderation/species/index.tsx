export { SpeciesTableScreen as default } from "@/components/species-moderation/species-table-screen";
