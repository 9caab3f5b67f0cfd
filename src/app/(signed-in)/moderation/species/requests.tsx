export { SpeciesRequestsScreen as default } from "@/components/species-moderation/species-requests-screen";
