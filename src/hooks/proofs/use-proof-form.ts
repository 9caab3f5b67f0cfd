import { router } from "expo-router";
import Joi from "joi";

import {
  issueProof,
  type AnimalOrigin,
  type OwnProof,
  type ProofDraft,
  type ProofParty,
} from "@/api/generated";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useClientId } from "@/hooks/use-client-id";
import { useForm, type Form } from "@/hooks/use-form";
import { getToday } from "@/utils/calendar-date";
import { createOptionalTextSchema, createRequiredTextSchema } from "@/utils/validation";

import { refreshProofQueries } from "./proof-cache";

const MAX_TEXT_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 200;
const MAX_IDENTIFIER_LENGTH = 210;
const EMPTY_PARTY: ProofParty = { name: "", address: "" };

export type ProofFormSource = { animalId: string; draft: ProofDraft; replacedProof?: OwnProof };

type ProofFormValues = {
  buyer: ProofParty;
  seller: ProofParty;
  handoverDate: string;
  origin: AnimalOrigin | null;
  marking: string;
  certificateNumber: string;
  fatherIdentifier: string;
  motherIdentifier: string;
};

const partySchema = Joi.object({
  name: createRequiredTextSchema(MAX_TEXT_LENGTH),
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
});

function createSchema({ isCertificateRequired }: ProofDraft): Joi.ObjectSchema {
  return Joi.object({
    buyer: partySchema,
    seller: partySchema,
    origin: Joi.string(),
    marking: createOptionalTextSchema(MAX_TEXT_LENGTH),
    certificateNumber: isCertificateRequired
      ? createRequiredTextSchema(MAX_TEXT_LENGTH)
      : createOptionalTextSchema(MAX_TEXT_LENGTH),
    fatherIdentifier: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
    motherIdentifier: createOptionalTextSchema(MAX_IDENTIFIER_LENGTH),
  });
}

function createInitialValues({ draft, replacedProof }: ProofFormSource): ProofFormValues {
  const replacedDetails = replacedProof?.details;
  return {
    buyer: replacedDetails?.buyer ?? EMPTY_PARTY,
    seller: replacedDetails?.seller ?? draft.seller ?? EMPTY_PARTY,
    handoverDate: replacedDetails?.handoverDate ?? getToday(),
    origin: draft.origin ?? replacedDetails?.origin ?? null,
    marking: draft.marking ?? replacedDetails?.marking ?? "",
    certificateNumber: draft.certificateNumber ?? replacedDetails?.certificateNumber ?? "",
    fatherIdentifier: draft.father.identifier,
    motherIdentifier: draft.mother.identifier,
  };
}

export function useProofForm(source: ProofFormSource): Form<ProofFormValues> {
  const { getClientId } = useClientId();

  return useForm({
    initialValues: createInitialValues(source),
    schema: createSchema(source.draft),
    onSubmit: async ({ origin, ...values }) => {
      if (!origin) return false;
      const { data: proof } = await issueProof({
        path: { animal_id: source.animalId },
        body: {
          ...values,
          origin,
          clientId: getClientId(),
          replacedProofId: source.replacedProof?.id,
        },
      });
      refreshProofQueries(proof);
      void syncAnimals();
      router.replace({ pathname: "/proofs/[id]", params: { id: proof.id } });
      return true;
    },
  });
}
