export { VerificationFormScreen as default } from "@/components/verification/verification-form-screen";
