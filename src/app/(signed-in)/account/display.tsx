export { DisplayScreen as default } from "@/components/account/display-screen";
