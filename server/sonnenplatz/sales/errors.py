from sonnenplatz.errors import ApiError


class BuyerNotChatPartnerError(ApiError):
    code = "buyer_not_chat_partner"
    status_code = 422
