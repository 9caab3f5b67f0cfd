from sonnenplatz.errors import ApiError


class PostEmptyError(ApiError):
    code = "post_empty"
    status_code = 422


class ThreadClosedError(ApiError):
    code = "thread_closed"
    status_code = 409
