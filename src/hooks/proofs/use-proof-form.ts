import { hashKey } from "@tanstack/react-query";
import { router } from "expo-router";
import Joi from "joi";
import { useEffect } from "react";

import {
  issueProof,
  type AnimalOrigin,
  type OwnProof,
  type ProofDraft,
  type ProofParty,
} from "@/api/generated";
import { syncAnimals } from "@/hooks/animals/animal-sync";
import { useCreateRequest } from "@/hooks/use-create-request";
import { useFocusGuard } from "@/hooks/use-focus-guard";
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

type ProofContent = ProofFormValues & { origin: AnimalOrigin };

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

function hasContent({ details }: OwnProof, content: ProofContent): boolean {
  if (!details) return false;
  const storedValues: ProofFormValues = {
    buyer: details.buyer,
    seller: details.seller,
    handoverDate: details.handoverDate,
    origin: details.origin,
    marking: details.marking ?? "",
    certificateNumber: details.certificateNumber ?? "",
    fatherIdentifier: details.father.identifier,
    motherIdentifier: details.mother.identifier,
  };
  return hashKey([storedValues]) === hashKey([content]);
}

/** Follows an edit of the profile, which issuing would otherwise overwrite with the old value. */
function useProfileValue(
  { setFieldValue }: Form<ProofFormValues>,
  name: keyof ProofFormValues,
  value: string | null,
): void {
  useEffect(() => {
    void setFieldValue(name, value, false);
  }, [setFieldValue, name, value]);
}

export function useProofForm(source: ProofFormSource): Form<ProofFormValues> {
  const replaceRoute = useFocusGuard(router.replace);
  const { sendCreate } = useCreateRequest();

  function sendProof(content: ProofContent, replacedProofId?: string): Promise<{ data: OwnProof }> {
    const path = { animal_id: source.animalId };
    return sendCreate({
      content,
      scope: replacedProofId,
      create: (body) => issueProof({ path, body: { ...body, replacedProofId } }),
      // A proof is immutable, so one with an earlier attempt's content is revoked and reissued.
      update: async (proof) =>
        hasContent(proof, content) ? { data: proof } : sendProof(content, proof.id),
    });
  }

  const initialValues = createInitialValues(source);
  const form = useForm({
    initialValues,
    schema: createSchema(source.draft),
    onSubmit: async ({ origin, ...values }) => {
      if (!origin) return false;
      const { data: proof } = await sendProof({ ...values, origin }, source.replacedProof?.id);
      refreshProofQueries(proof);
      void syncAnimals();
      replaceRoute({ pathname: "/proofs/[id]", params: { id: proof.id } });
      return true;
    },
  });
  useProfileValue(form, "origin", initialValues.origin);
  useProfileValue(form, "marking", initialValues.marking);
  useProfileValue(form, "certificateNumber", initialValues.certificateNumber);

  return form;
}
