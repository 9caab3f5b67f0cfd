from sonnenplatz.errors import ApiError


class ExportTooSoonError(ApiError):
    code = "export_too_soon"
    status_code = 429
