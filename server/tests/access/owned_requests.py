"""Valid request bodies by route. A placeholder names a value of `create_account_data`."""

from uuid import uuid4

from tests.factories.proofs import build_proof_body

CREATE = {"clientId": str(uuid4())}
RECORD = CREATE | {"date": "2026-07-01"}
MATING = {"femaleId": "{mating.female_id}", "maleId": "{mating.male_id}", "date": "2026-02-15"}
CLUTCH = {"laidDate": "2026-06-02", "eggs": 6, "fertile": 5}
HATCH = {"hatchDate": "2026-07-28"}

# The path names a private resource.
BODIES_BY_PRIVATE_ROUTE = {
    "GET /account/purchases/{received_offer.listing_id}": None,
    "GET /animals/{animal.id}": None,
    "PATCH /animals/{animal.id}": {"name": "Kira"},
    "DELETE /animals/{animal.id}": None,
    "POST /animals/{animal.id}/archive": None,
    "POST /animals/{archived_animal.id}/restore": None,
    "GET /animals/{animal.id}/share": None,
    "GET /animals/{animal.id}/share/label": None,
    "PUT /animals/{animal.id}/share": None,
    "DELETE /animals/{animal.id}/share": None,
    "GET /animals/{animal.id}/proof-draft": None,
    "GET /animals/{animal.id}/proofs": None,
    "POST /animals/{animal.id}/proofs": build_proof_body(),
    "GET /animals/{animal.id}/records?kind=diary": None,
    "GET /animals/{animal.id}/weight-points": None,
    "POST /animals/{animal.id}/feedings": RECORD | {"food": "Maus"},
    "POST /animals/{animal.id}/weights": RECORD | {"grams": 120},
    "POST /animals/{animal.id}/sheddings": RECORD,
    "POST /animals/{animal.id}/diary-entries": RECORD | {"text": "Aktiv"},
    "PUT /animals/{animal.id}/records/{record.id}": RECORD | {"kind": "diary", "text": "Aktiv"},
    "DELETE /animals/{animal.id}/records/{record.id}": None,
    "GET /clutches/{clutch.id}": None,
    "PUT /clutches/{clutch.id}": CLUTCH,
    "DELETE /clutches/{clutch.id}": None,
    "PUT /clutches/{clutch.id}/hatch": HATCH | {"hatchedCount": 2},
    "POST /clutches/{clutch.id}/fail": None,
    "POST /clutches/{failed_clutch.id}/reopen": None,
    "POST /clutches/{hatched_clutch.id}/hatchlings": HATCH,
    "GET /conversations/{conversation.id}": None,
    "GET /conversations/{conversation.id}/messages": None,
    "GET /listings/{draft.id}": None,
    "GET /listings/{paused_listing.id}": None,
    "PATCH /listings/{listing.id}": {"title": "Kira"},
    "DELETE /listings/{listing.id}": None,
    "POST /listings/{draft.id}/publish": None,
    "POST /listings/{listing.id}/copy": CREATE,
    "POST /listings/{listing.id}/pause": None,
    "POST /listings/{paused_listing.id}/resume": None,
    "POST /listings/{listing.id}/reserve": None,
    "POST /listings/{listing.id}/unreserve": None,
    "POST /listings/{listing.id}/boost": None,
    "GET /listings/{listing.id}/buyer-candidates": None,
    "GET /listings/{listing.id}/statistics": None,
    "POST /listings/{listing.id}/sell": {"buyerId": None},
    "POST /listings/{received_offer.listing_id}/rating": CREATE | {"stars": 5},
    "GET /listings/{sent_offer.listing_id}/handover": None,
    "PUT /listings/{sent_offer.listing_id}/transfer": None,
    "DELETE /listings/{sent_offer.listing_id}/transfer": None,
    "GET /matings/{mating.id}": None,
    "PUT /matings/{mating.id}": MATING,
    "DELETE /matings/{mating.id}": None,
    "GET /matings/{mating.id}/clutches": None,
    "GET /measures/{measure.id}": None,
    "GET /media/{chat_photo.id}/{media_size}": None,
    "GET /media/{proof.pdf_id}/{media_size}": None,
    "POST /notifications/{notification.id}/read": None,
    "PUT /posts/{post.id}": {"text": "Geändert"},
    "DELETE /posts/{post.id}": None,
    "GET /proofs/{proof.id}": None,
    "POST /proofs/{proof.id}/revoke": None,
    "GET /reports/{report.id}/outcome": None,
    "DELETE /saved-searches/{search.id}": None,
    "GET /transfers/{received_offer.id}": None,
    "POST /transfers/{received_offer.id}/accept": None,
    "POST /transfers/{received_offer.id}/decline": None,
}

# The body names a private resource.
FOREIGN_REFERENCE_REQUESTS = [
    (
        "POST /animals",
        CREATE | {"name": "Kira", "speciesId": "{animal.species_id}", "motherId": "{animal.id}"},
    ),
    ("PATCH /animals", {"animalIds": ["{animal.id}"], "enclosure": "Rack B"}),
    ("POST /clutches", CREATE | CLUTCH | {"matingId": "{mating.id}"}),
    ("POST /listings", CREATE | {"animalId": "{animal.id}"}),
    ("POST /listings", CREATE | {"photoIds": ["{animal_photo.id}"]}),
    ("POST /matings", CREATE | MATING),
    ("PUT /pedigree-shares", {"animalIds": ["{animal.id}"]}),
    (
        "PUT /photo-events/{event.id}/entry",
        {"photoId": "{event_entry.photo_id}", "consentAccepted": True},
    ),
]

# The route reads or changes only the caller's own row for the id in its path.
BODIES_BY_CALLER_SCOPED_ROUTE = {
    "PUT /blocks/{blocked_user.id}": None,
    "DELETE /blocks/{blocked_user.id}": None,
    "PUT /channels/{post.channel_id}/follow": None,
    "DELETE /channels/{post.channel_id}/follow": None,
    "PUT /channels/{post.channel_id}/read": {"readUntil": "2099-01-01T00:00:00Z"},
    "PUT /favorites/{partner_listing.id}": None,
    "DELETE /favorites/{partner_listing.id}": None,
    "GET /listings/{partner_listing.id}/conversation": None,
    "DELETE /photo-events/{event.id}/entry": None,
}
