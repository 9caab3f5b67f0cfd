from sonnenplatz.errors import ApiError


class ChannelArchivedError(ApiError):
    code = "channel_archived"
    status_code = 409


class ChannelNameTakenError(ApiError):
    code = "channel_name_taken"
    status_code = 409


class ChannelLimitReachedError(ApiError):
    code = "channel_limit_reached"
    status_code = 409


class ChannelOrderOutdatedError(ApiError):
    code = "channel_order_outdated"
    status_code = 409
