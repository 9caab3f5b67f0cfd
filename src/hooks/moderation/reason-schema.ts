import { createRequiredTextSchema } from "@/utils/validation";

export const MAX_REASON_LENGTH = 5000;

export const reasonSchema = createRequiredTextSchema(MAX_REASON_LENGTH);
