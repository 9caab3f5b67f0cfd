from sonnenplatz.errors import ApiError


class AnimalLimitReachedError(ApiError):
    code = "animal_limit_reached"
    status_code = 409


class AnimalReadOnlyError(ApiError):
    code = "animal_read_only"
    status_code = 409
