from sonnenplatz.errors import ApiError, RequiredError


class ListingIncompleteError(ApiError):
    code = "listing_incomplete"
    status_code = 422

    def __init__(self, missing_fields: list[str]) -> None:
        super().__init__(f"A published listing needs {', '.join(missing_fields)}")
        self.fields = dict.fromkeys(missing_fields, RequiredError.code)


class SpeciesTradeProhibitedError(ApiError):
    code = "species_trade_prohibited"
    status_code = 422


class CertificateNumberRequiredError(ApiError):
    code = "certificate_number_required"
    status_code = 422


class AdultConfirmationRequiredError(ApiError):
    code = "adult_confirmation_required"
    status_code = 409


class ListingStatusConflictError(ApiError):
    code = "listing_status_conflict"
    status_code = 409


class ListingLimitReachedError(ApiError):
    code = "listing_limit_reached"
    status_code = 409


class PhotoLimitReachedError(ApiError):
    code = "photo_limit_reached"
    status_code = 409


class VacationActiveError(ApiError):
    code = "vacation_active"
    status_code = 409


class BoostLimitReachedError(ApiError):
    code = "boost_limit_reached"
    status_code = 409


class ListingAlreadyFeaturedError(ApiError):
    code = "listing_already_featured"
    status_code = 409


class AnimalAlreadyListedError(ApiError):
    code = "animal_already_listed"
    status_code = 409


class DraftLimitReachedError(ApiError):
    code = "draft_limit_reached"
    status_code = 409
