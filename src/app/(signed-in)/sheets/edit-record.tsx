export { EditRecordSheet as default } from "@/components/records/edit-record-sheet";
