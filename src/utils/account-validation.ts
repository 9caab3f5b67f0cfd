import { createRequiredTextSchema } from "@/utils/validation";

export const displayNameSchema = createRequiredTextSchema(50).min(2);
