"""The tables between the header and the declaration of the PDF."""

from io import BytesIO

from PIL import Image as PillowImage
from PIL import ImageOps
from reportlab.lib.colors import HexColor
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Image, Paragraph, Spacer, Table

from sonnenplatz.pdf.text import BODY_FONT, convert_to_markup
from sonnenplatz.proofs import wording
from sonnenplatz.proofs.schemas import ProofDetails, ProofFacts, ProofParent, ProofParty
from sonnenplatz.wording import SEX_TEXTS, BilingualText, format_date

TEXT_COLOR = HexColor("#1F1710")
SECONDARY_COLOR = HexColor("#5E5040")
RULE_COLOR = HexColor("#CFC3AC")
BAND_COLOR = HexColor("#FBE9C6")

BODY_STYLE = ParagraphStyle(
    "body", fontName=BODY_FONT, fontSize=9.5, leading=12, textColor=TEXT_COLOR
)
LABEL_STYLE = ParagraphStyle("label", BODY_STYLE, fontSize=8.5, textColor=SECONDARY_COLOR)

SECTION_GAP = 6 * mm
LABEL_WIDTH = 56 * mm
PHOTO_WIDTH = 48 * mm
PHOTO_PIXELS = (640, 480)

# A label, and the markup of its value.
Row = tuple[BilingualText, str]


def format_bilingual(text: BilingualText) -> str:
    return f'{text.german} <font color="{SECONDARY_COLOR.hexval()}">/ <i>{text.english}</i></font>'


def build_body(facts: ProofFacts, details: ProofDetails, photo: bytes | None) -> Table:
    """`photo` comes from `convert_photo`."""
    animal_table = _build_table(_list_animal_rows(facts, details))
    handover_date = format_date(details.handover_date)
    sections = [
        build_heading(BilingualText("1. Tier", "Animal")),
        _add_photo(animal_table, photo) if photo else animal_table,
        Spacer(0, SECTION_GAP),
        build_heading(BilingualText("2. Herkunft und Schutz", "Origin and protection")),
        _build_table(_list_origin_rows(details)),
        Spacer(0, SECTION_GAP),
        build_heading(BilingualText("3. Elterntiere", "Parents")),
        _build_columns(
            _build_parent(BilingualText("Vater", "Father"), details.father),
            _build_parent(BilingualText("Mutter", "Mother"), details.mother),
        ),
        Spacer(0, SECTION_GAP),
        build_heading(BilingualText("4. Übergabe", "Handover")),
        _build_columns(
            _build_party(BilingualText("Abgebende Person", "Seller"), details.seller),
            _build_party(BilingualText("Übernehmende Person", "Buyer"), details.buyer),
        ),
        _build_table([(BilingualText("Übergabedatum", "Date of handover"), handover_date)]),
    ]
    no_padding = [(f"{side}PADDING", (0, 0), (0, 0), 0) for side in ("LEFT", "RIGHT", "BOTTOM")]
    return Table([[sections]], colWidths=["100%"], style=no_padding)


def convert_photo(photo: bytes) -> bytes:
    """Return a 4:3 JPEG. ReportLab embeds every other format as much larger raw pixels."""
    jpeg = BytesIO()
    cropped_photo = ImageOps.fit(PillowImage.open(BytesIO(photo)).convert("RGB"), PHOTO_PIXELS)
    cropped_photo.save(jpeg, "JPEG", quality=85)
    return jpeg.getvalue()


def _format_value(text: str | None) -> str:
    return convert_to_markup(text) if text else format_bilingual(wording.NOT_STATED)


def _list_animal_rows(facts: ProofFacts, details: ProofDetails) -> list[Row]:
    species = facts.species
    common_name = species.german_name if species else facts.custom_species_name
    scientific_name = _format_value(species.scientific_name if species else None)
    birth_date = (
        format_date(facts.birth_date, facts.birth_date_precision) if facts.birth_date else None
    )
    subspecies_row = (BilingualText("Unterart", "Subspecies"), _format_value(details.subspecies))
    return [
        (BilingualText("Art", "Species"), f"<b>{_format_value(common_name)}</b>"),
        (BilingualText("Wiss. Name", "Scientific name"), f"<i>{scientific_name}</i>"),
        *([subspecies_row] if details.subspecies else []),
        (BilingualText("Name oder Nr.", "Name or no."), _format_value(details.animal_name)),
        (BilingualText("Farbform", "Morph"), _format_value(facts.morph)),
        (BilingualText("Geschlecht", "Sex"), format_bilingual(SEX_TEXTS[facts.sex])),
        (BilingualText("Geburtsdatum", "Date of birth"), _format_value(birth_date)),
    ]


def _list_origin_rows(details: ProofDetails) -> list[Row]:
    origin = format_bilingual(wording.ORIGIN_TEXTS[details.origin])
    protection = format_bilingual(wording.PROTECTION_TEXTS[details.protection_status])
    if details.is_trade_prohibited:
        protection += f"<br/>{format_bilingual(wording.TRADE_PROHIBITED)}"
    certificate_number = _format_value(details.certificate_number)
    return [
        (BilingualText("Art der Herkunft", "Kind of origin"), origin),
        (BilingualText("Schutzstatus", "Protection status"), protection),
        (BilingualText("Kennzeichnung", "Marking"), _format_value(details.marking)),
        (BilingualText("EU-Bescheinigung", "EU certificate"), certificate_number),
    ]


def _build_parent(label: BilingualText, parent: ProofParent) -> list[Flowable]:
    identifier_label = BilingualText("Kennzeichnung, Bescheinigung", "Marking, certificate")
    return [
        Paragraph(format_bilingual(label), LABEL_STYLE),
        Paragraph(_format_value(parent.name), BODY_STYLE),
        Spacer(0, 1.5 * mm),
        Paragraph(format_bilingual(identifier_label), LABEL_STYLE),
        Paragraph(_format_value(parent.identifier), BODY_STYLE),
    ]


def _build_party(label: BilingualText, party: ProofParty) -> list[Flowable]:
    return [
        Paragraph(format_bilingual(label), LABEL_STYLE),
        Paragraph(f"<b>{convert_to_markup(party.name)}</b>", BODY_STYLE),
        Paragraph(convert_to_markup(party.address), BODY_STYLE),
    ]


def build_heading(text: BilingualText) -> Table:
    markup = format_bilingual(BilingualText(f"<b>{text.german}</b>", text.english))
    return Table(
        [[Paragraph(markup, BODY_STYLE)]],
        colWidths=["100%"],
        style=[("BACKGROUND", (0, 0), (-1, -1), BAND_COLOR)],
        cornerRadii=(4, 4, 4, 4),
    )


def _build_table(rows: list[Row]) -> Table:
    return Table(
        [
            [Paragraph(format_bilingual(label), LABEL_STYLE), Paragraph(value, BODY_STYLE)]
            for label, value in rows
        ],
        colWidths=[LABEL_WIDTH, None],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (0, -1), 4),
            ("LINEBELOW", (0, 0), (-1, -1), 0.4, RULE_COLOR),
        ],
    )


def _build_columns(left: list[Flowable], right: list[Flowable]) -> Table:
    return Table(
        [[left, right]],
        colWidths=["50%", "50%"],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 5),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
            ("LINEAFTER", (0, 0), (0, -1), 0.4, RULE_COLOR),
            ("LINEBELOW", (0, 0), (-1, -1), 0.4, RULE_COLOR),
        ],
    )


def _add_photo(table: Table, photo: bytes) -> Table:
    return Table(
        [[table, Image(BytesIO(photo), PHOTO_WIDTH, PHOTO_WIDTH * 3 / 4)]],
        colWidths=[None, PHOTO_WIDTH],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (0, 0), 0),
            ("TOPPADDING", (1, 0), (1, 0), 3 * mm),
            ("RIGHTPADDING", (1, 0), (1, 0), 0),
        ],
    )
