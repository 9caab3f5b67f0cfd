from sonnenplatz.errors import ApiError


class SavedSearchEmptyError(ApiError):
    code = "saved_search_empty"
    status_code = 422


class SavedSearchLimitReachedError(ApiError):
    code = "saved_search_limit_reached"
    status_code = 409
