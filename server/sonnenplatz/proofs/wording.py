"""The German and English texts of a proof."""

from sonnenplatz.animals.models import AnimalOrigin
from sonnenplatz.proofs.schemas import ProtectionStatus
from sonnenplatz.wording import BilingualText

NOT_STATED = BilingualText("keine Angabe", "not stated")
TRADE_PROHIBITED = BilingualText("Vermarktungsverbot", "trade prohibited")


ORIGIN_TEXTS = {
    AnimalOrigin.OWN_BREEDING: BilingualText("Eigene Nachzucht", "own breeding"),
    AnimalOrigin.ACQUIRED: BilingualText("Erworben", "acquired"),
    AnimalOrigin.IMPORTED: BilingualText("Eingeführt", "imported"),
}

PROTECTION_TEXTS = {
    ProtectionStatus.ANNEX_A: BilingualText("Anhang A der VO (EG) 338/97", "Annex A"),
    ProtectionStatus.ANNEX_B: BilingualText("Anhang B der VO (EG) 338/97", "Annex B"),
    ProtectionStatus.ANNEX_C: BilingualText("Anhang C der VO (EG) 338/97", "Annex C"),
    ProtectionStatus.ANNEX_D: BilingualText("Anhang D der VO (EG) 338/97", "Annex D"),
    ProtectionStatus.NATIONAL: BilingualText("In Deutschland geschützt", "protected in Germany"),
    ProtectionStatus.UNPROTECTED: BilingualText("Kein Schutzstatus bekannt", "none known"),
    ProtectionStatus.UNCHECKED: BilingualText("Nicht geprüft", "not checked"),
}

DECLARATION = BilingualText(
    "Die abgebende Person erklärt, dass diese Angaben richtig sind und das Tier rechtmäßig"
    " gezüchtet, erworben oder eingeführt wurde. Dieser Nachweis ist ihre Erklärung, kein"
    " behördliches Dokument und kein Ersatz für eine EU-Bescheinigung.",
    "The seller declares that these details are correct and that the animal was lawfully bred,"
    " acquired or imported. This proof is the seller's declaration, not an official document,"
    " and no substitute for an EU certificate.",
)
