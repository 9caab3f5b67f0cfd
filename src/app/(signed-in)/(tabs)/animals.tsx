import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AnimalsScreen } from "@/components/animals/animals-screen";

export default function AnimalsRoute(): ReactElement {
  const { segment } = useLocalSearchParams<{ segment?: string }>();
  return (
    <AnimalsScreen segment={segment === "due" || segment === "breeding" ? segment : "animals"} />
  );
}
