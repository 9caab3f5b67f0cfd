from sonnenplatz.errors import ApiError


class FavoriteLimitReachedError(ApiError):
    code = "favorite_limit_reached"
    status_code = 409
