export { UpgradeSheet as default } from "@/components/billing/upgrade-sheet";
