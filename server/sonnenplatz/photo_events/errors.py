from sonnenplatz.errors import ApiError


class PhotoEventClosedError(ApiError):
    code = "photo_event_closed"
    status_code = 409


class PhotoEventDecidedError(ApiError):
    code = "photo_event_decided"
    status_code = 409


class PhotoEventExistsError(ApiError):
    code = "photo_event_exists"
    status_code = 409


class EventEntryRemovedError(ApiError):
    code = "event_entry_removed"
    status_code = 409
