import type { ReactElement } from "react";

import { MatingForm } from "@/components/breeding/mating-form";

export default function NewMatingRoute(): ReactElement {
  return <MatingForm />;
}
