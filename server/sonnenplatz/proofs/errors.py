from sonnenplatz.errors import ApiError


class UnprintableCharacterError(ApiError):
    code = "unprintable_character"
    status_code = 422


class HandoverBeforeBirthError(ApiError):
    code = "handover_before_birth"
    status_code = 422
