export { AnimalForm as default } from "@/components/animals/animal-form";
