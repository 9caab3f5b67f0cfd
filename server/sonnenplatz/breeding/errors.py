from sonnenplatz.errors import ApiError


class BreedingRequiresProError(ApiError):
    code = "breeding_requires_pro"
    status_code = 403


class ClutchBeforeMatingError(ApiError):
    code = "clutch_before_mating"
    status_code = 422


class HatchBeforeLayingError(ApiError):
    code = "hatch_before_laying"
    status_code = 422


class FertileExceedsEggsError(ApiError):
    code = "fertile_exceeds_eggs"
    status_code = 422


class HatchedExceedsFertileError(ApiError):
    code = "hatched_exceeds_fertile"
    status_code = 422


class ProfilesExceedHatchedError(ApiError):
    code = "profiles_exceed_hatched"
    status_code = 409


class ClutchStatusConflictError(ApiError):
    code = "clutch_status_conflict"
    status_code = 409
