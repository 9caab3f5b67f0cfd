from sonnenplatz.errors import ApiError


class VerificationExistsError(ApiError):
    code = "verification_exists"
    status_code = 409


class VerificationStatusChangedError(ApiError):
    code = "verification_status_changed"
    status_code = 409


class VerificationRequiredError(ApiError):
    code = "verification_required"
    status_code = 409


class PdfUnreadableError(ApiError):
    code = "pdf_unreadable"
    status_code = 422


class PdfTooLongError(ApiError):
    code = "pdf_too_long"
    status_code = 422
