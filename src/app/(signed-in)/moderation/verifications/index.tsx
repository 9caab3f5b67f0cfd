export { VerificationQueueScreen as default } from "@/components/verification/verification-queue-screen";
