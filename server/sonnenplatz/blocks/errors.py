from sonnenplatz.errors import ApiError


class BlockedError(ApiError):
    code = "blocked"
    status_code = 403
