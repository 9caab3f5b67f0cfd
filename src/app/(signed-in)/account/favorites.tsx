export { FavoritesScreen as default } from "@/components/favorites/favorites-screen";
