from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, StringConstraints

from sonnenplatz.accounts.models import Role, SellerType
from sonnenplatz.accounts.tiers import Tier, TierLimits
from sonnenplatz.geo.schemas import PostcodeText
from sonnenplatz.languages import Language
from sonnenplatz.schemas import ApiModel, build_cleaner, clean_line, constrain_text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 200

EmailAddress = Annotated[EmailStr, build_cleaner(clean_line), AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]
DisplayName = Annotated[str, constrain_text(min_length=2, max_length=50, is_single_line=True)]


class UserSummary(ApiModel):
    """What every user may see of another user."""

    id: UUID
    display_name: str
    avatar_id: UUID | None
    tier: Tier
    verified: bool
    rating_avg: float | None
    rating_count: int
    created_at: datetime
    is_deleted: bool


class Account(UserSummary):
    """What users see of themselves."""

    email: str
    pending_email: str | None
    postcode: str
    language: Language
    role: Role
    vacation: bool
    bio: str
    seller_type: SellerType
    imprint: str
    is_shown_on_map: bool
    is_email_confirmed: bool
    is_adult_confirmed: bool
    limits: TierLimits


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str


class AuthResponse(TokenPair):
    user: Account


class RegisterRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    display_name: DisplayName
    postcode: PostcodeText
    consent_accepted: Literal[True]
    language: Language = Language.GERMAN


class LoginRequest(ApiModel):
    email: EmailAddress
    password: Password


class RefreshTokenRequest(ApiModel):
    refresh_token: Annotated[str, constrain_text(max_length=1000)]


class PasswordResetRequest(ApiModel):
    email: EmailAddress


class LanguageUpdate(ApiModel):
    language: Language


class EmailChangeRequest(ApiModel):
    email: EmailAddress
    password: Password


class PasswordChangeRequest(ApiModel):
    password: Password
    new_password: NewPassword
