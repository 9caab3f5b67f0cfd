"""The words by which a listing is found."""

from sonnenplatz.listings.models import AccessoryCategory, Listing
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import SpeciesGroup
from sonnenplatz.text_search import build_search_text

SEARCH_TERMS_BY_CATEGORY = {
    AccessoryCategory.TERRARIUM: "Zubehör Terrarium Terrarien",
    AccessoryCategory.LIGHTING_HEATING: "Zubehör Licht Beleuchtung Wärme Heizung",
    AccessoryCategory.FOOD: "Zubehör Futter",
    AccessoryCategory.DECORATION: "Zubehör Dekoration Einrichtung",
    AccessoryCategory.OTHER: "Zubehör",
}
SEARCH_TERMS_BY_GROUP = {
    SpeciesGroup.SNAKE: "Schlange",
    SpeciesGroup.GECKO: "Echse Gecko",
    SpeciesGroup.AGAMA: "Echse Agame",
    SpeciesGroup.CHAMELEON: "Echse Chamäleon",
    SpeciesGroup.MONITOR: "Echse Waran",
    SpeciesGroup.IGUANA: "Echse Leguan",
    SpeciesGroup.SKINK: "Echse Skink",
    SpeciesGroup.OTHER_LIZARD: "Echse",
    SpeciesGroup.TORTOISE: "Landschildkröte",
    SpeciesGroup.TURTLE: "Wasserschildkröte",
    SpeciesGroup.FROG: "Amphibie Frosch",
    SpeciesGroup.SALAMANDER: "Amphibie",
    SpeciesGroup.SPIDER: "Wirbellose Spinne",
    SpeciesGroup.OTHER_INVERTEBRATE: "Wirbellose",
}
# An unknown sex has no terms, because a query for "0.1" would match its "0.0.1".
SEARCH_TERMS_BY_SEX = {Sex.MALE: "1.0 Männchen männlich", Sex.FEMALE: "0.1 Weibchen weiblich"}


def build_listing_search_text(listing: Listing) -> str:
    """`listing.species` must be loaded."""
    search_terms = [listing.title, listing.subspecies, listing.morph]
    if species := listing.species:
        search_terms += [*species.common_names, *species.scientific_names]
        search_terms.append(SEARCH_TERMS_BY_GROUP[species.group])
    if listing.sex:
        search_terms.append(SEARCH_TERMS_BY_SEX.get(listing.sex))
    if listing.accessory_category:
        search_terms.append(SEARCH_TERMS_BY_CATEGORY[listing.accessory_category])
    return build_search_text(*search_terms)
