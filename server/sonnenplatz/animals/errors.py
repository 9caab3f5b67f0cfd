from sonnenplatz.errors import ApiError


class AnimalLimitReachedError(ApiError):
    code = "animal_limit_reached"
    status_code = 409


class AnimalReadOnlyError(ApiError):
    code = "animal_read_only"
    status_code = 409


class PedigreeCycleError(ApiError):
    code = "pedigree_cycle"
    status_code = 422


class FatherIsFemaleError(ApiError):
    code = "father_is_female"
    status_code = 422


class MotherIsMaleError(ApiError):
    code = "mother_is_male"
    status_code = 422


class ParentsIdenticalError(ApiError):
    code = "parents_identical"
    status_code = 422


class ParentNotOlderError(ApiError):
    code = "parent_not_older"
    status_code = 422


class OffspringNotYoungerError(ApiError):
    code = "offspring_not_younger"
    status_code = 422


class SexConflictsWithOffspringError(ApiError):
    code = "sex_conflicts_with_offspring"
    status_code = 422


class StoredAnimalLimitReachedError(ApiError):
    code = "stored_animal_limit_reached"
    status_code = 409
