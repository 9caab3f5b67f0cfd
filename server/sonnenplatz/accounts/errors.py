from sonnenplatz.errors import ApiError


class EmailTakenError(ApiError):
    code = "email_taken"
    status_code = 409


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status_code = 401


class AccountSuspendedError(ApiError):
    code = "account_suspended"
    status_code = 403
