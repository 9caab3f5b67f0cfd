from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import SellerType, User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.errors import RequiredError
from sonnenplatz.geo.service import get_postcode
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.service import replace_attached_media
from sonnenplatz.profiles.schemas import ProfileUpdate


async def update_profile(session: AsyncSession, *, user: User, update: ProfileUpdate) -> None:
    is_commercial = update.seller_type == SellerType.COMMERCIAL
    if is_commercial and not update.imprint:
        raise RequiredError("sellerType commercial needs an imprint", field="imprint")
    postcode = await get_postcode(session, code=update.postcode)
    await lock_user(session, user_id=user.id)
    await replace_attached_media(
        session,
        owner_id=user.id,
        previous_ids=[user.avatar_id] if user.avatar_id else [],
        media_ids=[update.avatar_id] if update.avatar_id else [],
        purposes=[MediaPurpose.AVATAR],
        field="avatarId",
    )
    user.display_name = update.display_name
    user.postcode = postcode.code
    user.avatar_id = update.avatar_id
    user.bio = update.bio
    user.seller_type = update.seller_type
    user.imprint = update.imprint if is_commercial else ""
