from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sonnenplatz.animals.models import AnimalOrigin
from sonnenplatz.birth_dates import MIN_BIRTH_DATE, DatePrecision
from sonnenplatz.schemas import ApiModel, OptionalShortText, RequiredShortText, constrain_text
from sonnenplatz.sex import Sex
from sonnenplatz.species.protection import Protection
from sonnenplatz.species.schemas import SpeciesSummary

MAX_ADDRESS_LENGTH = 200
# A marking, a separator and a certificate number.
MAX_IDENTIFIER_LENGTH = 210

ParentIdentifier = Annotated[str, constrain_text(max_length=MAX_IDENTIFIER_LENGTH)]


class ProofStatus(StrEnum):
    VALID = "valid"
    REVOKED = "revoked"
    UNKNOWN = "unknown"


class ProofRole(StrEnum):
    ISSUER = "issuer"
    RECIPIENT = "recipient"


class ProtectionStatus(StrEnum):
    ANNEX_A = "annex_a"
    ANNEX_B = "annex_b"
    ANNEX_C = "annex_c"
    ANNEX_D = "annex_d"
    NATIONAL = "national"
    UNPROTECTED = "unprotected"
    UNCHECKED = "unchecked"

    @classmethod
    def from_protection(cls, protection: Protection | None) -> "ProtectionStatus":
        if protection is None:
            return cls.UNCHECKED
        if protection.is_nationally_protected and protection.eu_annex not in {"A", "B"}:
            return cls.NATIONAL
        if protection.eu_annex:
            return cls(f"annex_{protection.eu_annex.lower()}")
        return cls.UNPROTECTED if protection.is_checked else cls.UNCHECKED


class ProofParty(ApiModel):
    name: RequiredShortText
    address: Annotated[str, constrain_text(min_length=1, max_length=MAX_ADDRESS_LENGTH)]


class ProofParent(ApiModel):
    """`identifier` is the parent's marking or certificate number."""

    name: str | None
    identifier: str


class ProofFacts(ApiModel):
    """The public part of a proof. It is stored, so a new field needs a default."""

    species: SpeciesSummary | None
    custom_species_name: str | None
    morph: str | None
    sex: Sex
    birth_date: date | None
    birth_date_precision: DatePrecision | None


class ProofAnimalDetails(ApiModel):
    animal_name: str
    subspecies: str | None
    protection_status: ProtectionStatus
    is_trade_prohibited: bool
    marking: str | None
    certificate_number: str | None
    father: ProofParent
    mother: ProofParent


class ProofDetails(ProofAnimalDetails):
    """The private part of a proof. It is stored, so a new field needs a default."""

    origin: AnimalOrigin
    handover_date: date
    seller: ProofParty
    buyer: ProofParty


class ProofDraft(ProofAnimalDetails):
    """`recipientName` names the user who accepted the animal and gets a copy of the proof."""

    facts: ProofFacts
    photo_id: UUID | None
    origin: AnimalOrigin | None
    is_certificate_required: bool
    seller: ProofParty | None
    recent_buyers: list[ProofParty]
    recipient_name: str | None


class IssueProofRequest(ApiModel):
    """`replacedProofId` is a proof of the same animal, which the new one revokes."""

    client_id: UUID
    replaced_proof_id: UUID | None = None
    seller: ProofParty
    buyer: ProofParty
    handover_date: Annotated[date, Field(ge=MIN_BIRTH_DATE)]
    origin: AnimalOrigin
    marking: OptionalShortText = None
    certificate_number: OptionalShortText = None
    father_identifier: ParentIdentifier = ""
    mother_identifier: ParentIdentifier = ""


class PublicProof(ApiModel):
    """`issuerName` and `photoId` are null once the issuer's account is deleted."""

    id: UUID
    number: str
    issued_on: date
    is_revoked: bool
    facts: ProofFacts
    photo_id: UUID | None
    issuer_name: str | None


class ProofVerification(ApiModel):
    status: ProofStatus
    proof: PublicProof | None


class OwnProof(PublicProof):
    """`animalId` and `pdfId` are the reader's own. `details` is null once the issuer is deleted."""

    role: ProofRole
    url: str
    animal_id: UUID | None
    pdf_id: UUID | None
    details: ProofDetails | None
