from typing import Annotated
from uuid import UUID

from sonnenplatz.accounts.models import SellerType
from sonnenplatz.accounts.schemas import DisplayName
from sonnenplatz.geo.schemas import PostcodeText
from sonnenplatz.schemas import ApiModel, constrain_text


class ProfileUpdate(ApiModel):
    display_name: DisplayName
    postcode: PostcodeText
    avatar_id: UUID | None
    bio: Annotated[str, constrain_text(max_length=500)]
    seller_type: SellerType
    imprint: Annotated[str, constrain_text(max_length=2000)]
