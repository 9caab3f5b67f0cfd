from functools import partial
from importlib.metadata import version

from babel.numbers import format_decimal
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from jinja2 import Environment, PackageLoader, StrictUndefined, Template

from sonnenplatz.wording import SEX_TEXTS, format_date

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "X-Content-Type-Options": "nosniff",
    # A page's URL contains a token that can be revoked.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}

static_files = StaticFiles(packages=[("sonnenplatz.web", "static")])

templates = Environment(
    loader=PackageLoader("sonnenplatz.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
# In the URL of each stylesheet, so that a browser does not use that of an earlier release.
templates.globals["RELEASE"] = version("sonnenplatz")
templates.globals["SEX_TEXTS"] = SEX_TEXTS
templates.filters["format_date"] = format_date
templates.filters["format_decimal"] = partial(format_decimal, locale="de")


def render_page(
    template: str | Template, *, status_code: int = 200, **context: object
) -> HTMLResponse:
    return HTMLResponse(templates.get_template(template).render(context), status_code, PAGE_HEADERS)
