export { redirectSystemPath } from "@/state/incoming-links";
