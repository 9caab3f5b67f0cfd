export { PurchasesScreen as default } from "@/components/ratings/purchases-screen";
