export { MarketFilterSheet as default } from "@/components/market/market-filter-sheet";
