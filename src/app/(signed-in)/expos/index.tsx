export { ExpoListScreen as default } from "@/components/expos/expo-list-screen";
