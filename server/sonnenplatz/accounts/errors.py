from sonnenplatz.errors import ApiError


class EmailTakenError(ApiError):
    code = "email_taken"
    status_code = 409


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status_code = 401


class AccountDeletedError(ApiError):
    """Refuses a refresh, and tells the app to delete what it stored for the account."""

    code = "account_deleted"
    status_code = 401


class AccountSuspendedError(ApiError):
    code = "account_suspended"
    status_code = 403


class IncorrectPasswordError(ApiError):
    """Not a 401, which the app would answer with a token refresh."""

    code = "incorrect_password"
    status_code = 422


class EmailUnchangedError(ApiError):
    code = "email_unchanged"
    status_code = 422
