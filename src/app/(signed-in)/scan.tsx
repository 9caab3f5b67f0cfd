export { ScannerScreen as default } from "@/components/scanner/scanner-screen";
