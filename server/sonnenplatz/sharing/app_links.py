"""The files by which iOS and Android verify that `/share/` links may open the app."""

from fastapi import APIRouter

from sonnenplatz.errors import NotFoundError
from sonnenplatz.resources import ResourcesDependency

# The bundle identifier and package name in app.config.ts.
APP_ID = "app.sonnenplatz"

router = APIRouter(prefix="/.well-known", include_in_schema=False)


@router.get("/apple-app-site-association")
async def get_apple_site_association(resources: ResourcesDependency) -> dict[str, object]:
    team_id = resources.settings.apple_team_id
    if not team_id:
        raise NotFoundError("APPLE_TEAM_ID is not set")
    details = {"appIDs": [f"{team_id}.{APP_ID}"], "components": [{"/": "/share/*"}]}
    return {"applinks": {"details": [details]}}


@router.get("/assetlinks.json")
async def get_android_asset_links(resources: ResourcesDependency) -> list[dict[str, object]]:
    fingerprints = resources.settings.android_certificate_fingerprints
    if not fingerprints:
        raise NotFoundError("ANDROID_CERTIFICATE_FINGERPRINTS is not set")
    target = {
        "namespace": "android_app",
        "package_name": APP_ID,
        "sha256_cert_fingerprints": fingerprints,
    }
    return [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
