import { MatingForm } from "@/components/breeding/mating-form";
import type { ReactElement } from "react";

export default function NewMatingRoute(): ReactElement {
  return <MatingForm />;
}
