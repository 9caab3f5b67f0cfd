export { ArchiveScreen as default } from "@/components/animals/archive-screen";
