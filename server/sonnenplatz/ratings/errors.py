from sonnenplatz.errors import ApiError


class PurchaseAlreadyRatedError(ApiError):
    code = "purchase_already_rated"
    status_code = 409


class RatingPeriodExpiredError(ApiError):
    code = "rating_period_expired"
    status_code = 409
