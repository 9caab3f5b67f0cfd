import secrets
from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path

from pydantic import TypeAdapter

from dev.seed.context import SeedContext
from sonnenplatz.accounts.models import Role, SellerType, User
from sonnenplatz.accounts.passwords import hash_password
from sonnenplatz.accounts.service import CONSENT_VERSION
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.clock import get_current_time
from sonnenplatz.schemas import ApiModel

LOGINS_FILE = Path(__file__).parents[3] / "dev" / "accounts.json"


class Login(ApiModel):
    email: str
    password: str
    display_name: str
    postcode: str


@dataclass(frozen=True)
class Profile:
    bio: str
    account_age_days: int
    tier: Tier = Tier.FREE
    role: Role = Role.USER
    verified: bool = False
    imprint: str = ""


@dataclass(frozen=True)
class Seller:
    display_name: str
    postcode: str
    profile: Profile


LOGIN_PROFILES = {
    "free": Profile("Zwei Leopardgeckos, eine Kornnatter und viele Fragen.", 140),
    "plus": Profile("Kronengeckos und bepflanzte Terrarien.", 420, Tier.PLUS),
    "pro": Profile(
        "Königspythons aus eigener Nachzucht. Besuch nach Absprache.", 900, Tier.PRO, verified=True
    ),
    "moderator": Profile("Ich kümmere mich um Meldungen und Kanäle.", 1000, role=Role.MODERATOR),
}

SELLERS = {
    "aachen": Seller(
        "Printen-Geckos",
        "52062",
        Profile("Leopardgeckos in kleiner Hobbyzucht.", 610, Tier.PLUS, verified=True),
    ),
    "berlin": Seller(
        "Spree-Exoten",
        "10245",
        Profile("Chamäleons und Taggeckos seit 2012.", 820, Tier.PRO, verified=True),
    ),
    "bremen": Seller("Nele Janssen", "28195", Profile("Axolotl und Molche.", 95)),
    "cologne": Seller("Deniz Yılmaz", "50823", Profile("Bartagamen und Terrarienbau.", 260)),
    "dortmund": Seller(
        "Terraristik Ruhr",
        "44135",
        Profile(
            "Terrarien, Technik und Futtertiere.",
            760,
            Tier.PRO,
            verified=True,
            imprint="Terraristik Ruhr GmbH\nMusterstraße 12\n44135 Dortmund\nruhr@example.com",
        ),
    ),
    "dresden": Seller(
        "Elbtal-Nattern",
        "01067",
        Profile("Korn- und Hakennasennattern.", 540, Tier.PLUS, verified=True),
    ),
    "frankfurt": Seller("Tobias Krämer", "60316", Profile("Boas und Baumpythons.", 330, Tier.PLUS)),
    "freiburg": Seller(
        "Schildkrötengarten Breisgau",
        "79098",
        Profile("Europäische Landschildkröten aus Freilandhaltung.", 880, Tier.PRO, verified=True),
    ),
    "hamburg": Seller(
        "Nordlicht Dendrobaten",
        "22765",
        Profile("Pfeilgiftfrösche und Regenwaldbecken.", 700, Tier.PLUS, verified=True),
    ),
    "hanover": Seller(
        "Katrin Albers", "30159", Profile("Vogelspinnen und Gottesanbeterinnen.", 210)
    ),
    "leipzig": Seller("Paweł Nowak", "04109", Profile("Zwergwarane und Skinke.", 380, Tier.PLUS)),
    "leverkusen": Seller("Sabine Roth", "51373", Profile("", 12)),
    "munich": Seller(
        "Isar Reptiles",
        "80331",
        Profile("Königspythons und Teppichpythons mit Stammbaum.", 950, Tier.PRO, verified=True),
    ),
    "stuttgart": Seller("Marco Bianchi", "70173", Profile("Neukaledonische Geckos.", 170)),
}


def read_logins() -> dict[str, Login]:
    return TypeAdapter(dict[str, Login]).validate_json(LOGINS_FILE.read_bytes())


async def seed_accounts(context: SeedContext) -> None:
    settings = context.resources.settings
    for key, login in read_logins().items():
        seller = Seller(login.display_name, login.postcode, LOGIN_PROFILES[key])
        password_hash = await hash_password(settings, login.password)
        context.users[key] = build_user(seller, email=login.email, password_hash=password_hash)

    unusable_hash = await hash_password(settings, secrets.token_urlsafe())
    for key, seller in SELLERS.items():
        context.users[key] = build_user(
            seller, email=f"{key}@example.com", password_hash=unusable_hash
        )

    context.session.add_all(context.users.values())
    await context.session.flush()


def build_user(seller: Seller, *, email: str, password_hash: str) -> User:
    profile = seller.profile
    created_at = get_current_time() - timedelta(days=profile.account_age_days)
    return User(
        email=email,
        password_hash=password_hash,
        display_name=seller.display_name,
        postcode=seller.postcode,
        role=profile.role,
        tier=profile.tier,
        verified=profile.verified,
        is_shown_on_map=profile.verified,
        bio=profile.bio,
        seller_type=SellerType.COMMERCIAL if profile.imprint else SellerType.PRIVATE,
        imprint=profile.imprint,
        consent_version=CONSENT_VERSION,
        consent_accepted_at=created_at,
        email_confirmed_at=created_at,
        adult_confirmed_at=created_at,
        created_at=created_at,
    )
