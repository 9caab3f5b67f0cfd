from sonnenplatz.errors import ApiError


class OwnListingInquiryError(ApiError):
    code = "own_listing_inquiry"
    status_code = 409


class ChatPartnerUnavailableError(ApiError):
    code = "chat_partner_unavailable"
    status_code = 409
