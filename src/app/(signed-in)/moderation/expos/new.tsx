export { ExpoForm as default } from "@/components/expos/expo-form";
