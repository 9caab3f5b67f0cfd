export { PhotoViewerScreen as default } from "@/components/media/photo-viewer-screen";
