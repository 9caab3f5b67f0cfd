import type { OwnProof, ProofDetails, ProofDraft, ProofFacts } from "@/api/generated";

export const PROOF_FACTS: ProofFacts = {
  species: null,
  customSpeciesName: "Königspython",
  morph: "Pastel",
  sex: "female",
  birthDate: null,
  birthDatePrecision: null,
};

export const PROOF_DETAILS: ProofDetails = {
  animalName: "KP-26-03",
  subspecies: null,
  protectionStatus: "annex_b",
  isTradeProhibited: false,
  marking: null,
  certificateNumber: null,
  father: { name: "Balu", identifier: "" },
  mother: { name: "Nala", identifier: "" },
  origin: "own_breeding",
  handoverDate: "2027-01-09",
  seller: { name: "Katrin Vogt", address: "Am Hang 12, 53111 Bonn" },
  buyer: { name: "Mara Lindner", address: "Domstraße 8, 50667 Köln" },
};

export function createProof(overrides: Partial<OwnProof> = {}): OwnProof {
  return {
    id: "proof-1",
    number: "HN-2027-000412",
    issuedOn: "2027-01-08",
    isRevoked: false,
    facts: PROOF_FACTS,
    details: PROOF_DETAILS,
    photoId: null,
    pdfId: "pdf-1",
    issuerName: "Rheinland Regius",
    role: "issuer",
    url: "https://sonnenplatz.example/share/proof/token-1",
    animalId: "animal-1",
    ...overrides,
  };
}

export function createProofDraft(overrides: Partial<ProofDraft> = {}): ProofDraft {
  return {
    ...PROOF_DETAILS,
    facts: PROOF_FACTS,
    photoId: null,
    isCertificateRequired: false,
    recentBuyers: [],
    recipientName: null,
    ...overrides,
  };
}
