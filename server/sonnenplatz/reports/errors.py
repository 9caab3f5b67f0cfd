from sonnenplatz.errors import ApiError


class AlreadyReportedError(ApiError):
    code = "already_reported"
    status_code = 409


class OwnContentReportError(ApiError):
    code = "own_content_report"
    status_code = 409
