export { ManageExposScreen as default } from "@/components/expos/manage-expos-screen";
