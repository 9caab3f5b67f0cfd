from sonnenplatz.errors import ApiError


class UnsupportedFileTypeError(ApiError):
    code = "unsupported_file_type"
    status_code = 422


class FileCorruptError(ApiError):
    code = "file_corrupt"
    status_code = 422


class ImageTooLargeError(ApiError):
    code = "image_too_large"
    status_code = 422


class MediaUnavailableError(ApiError):
    code = "media_unavailable"
    status_code = 422
