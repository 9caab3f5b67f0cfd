from sonnenplatz.errors import ApiError


class ExpoEndsBeforeStartError(ApiError):
    code = "expo_ends_before_start"
    status_code = 422


class ExpoClosesBeforeOpeningError(ApiError):
    code = "expo_closes_before_opening"
    status_code = 422
