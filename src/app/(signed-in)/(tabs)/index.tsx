export { MarketScreen as default } from "@/components/market/market-screen";
