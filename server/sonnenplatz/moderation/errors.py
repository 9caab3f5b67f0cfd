from sonnenplatz.errors import ApiError


class DecisionUnavailableError(ApiError):
    code = "decision_unavailable"
    status_code = 409


class SelfSuspensionError(ApiError):
    code = "self_suspension"
    status_code = 409


class OwnCaseError(ApiError):
    code = "own_case"
    status_code = 409


class UndoUnavailableError(ApiError):
    code = "undo_unavailable"
    status_code = 409


class UndoSupersededError(ApiError):
    code = "undo_superseded"
    status_code = 409


class UndoTargetInUseError(ApiError):
    code = "undo_target_in_use"
    status_code = 409


class ScientificNameTakenError(ApiError):
    code = "scientific_name_taken"
    status_code = 409


class IncubationRangeInvalidError(ApiError):
    code = "incubation_range_invalid"
    status_code = 422
