from sonnenplatz.errors import ApiError


class TransferUnavailableError(ApiError):
    code = "transfer_unavailable"
    status_code = 409


class TransferClosedError(ApiError):
    code = "transfer_closed"
    status_code = 409
