from sonnenplatz.errors import ApiError


class PostcodeUnknownError(ApiError):
    code = "postcode_unknown"
    status_code = 422
