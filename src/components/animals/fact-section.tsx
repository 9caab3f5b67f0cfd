import type { ReactNode } from "react";

import { ListGroup } from "@/components/ui/list-group";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";

type Fact = { title: string; value: string | null | undefined };

export function FactSection({ caption, facts }: { caption: string; facts: Fact[] }): ReactNode {
  const knownFacts = facts.filter((fact) => fact.value);
  if (knownFacts.length === 0) return null;

  return (
    <Section caption={caption}>
      <ListGroup>
        {knownFacts.map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </ListGroup>
    </Section>
  );
}
