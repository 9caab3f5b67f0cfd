export { CropPhotoScreen as default } from "@/components/media/crop-photo-screen";
