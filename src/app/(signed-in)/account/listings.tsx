export { MyListingsScreen as default } from "@/components/my-listings/my-listings-screen";
