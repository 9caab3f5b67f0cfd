export { ListingForm as default } from "@/components/listing-editor/listing-form";
