export { DeletionScreen as default } from "@/components/privacy/deletion-screen";
