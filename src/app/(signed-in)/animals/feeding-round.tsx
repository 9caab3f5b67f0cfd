export { FeedingRoundScreen as default } from "@/components/records/feeding-round-screen";
