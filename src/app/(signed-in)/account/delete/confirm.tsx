export { DeletionConfirmationScreen as default } from "@/components/privacy/deletion-confirmation-screen";
