"""The report form for people without an account."""

from collections.abc import Collection, Mapping
from uuid import uuid4

from fastapi import APIRouter, Request
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from sonnenplatz.database import SessionDependency
from sonnenplatz.errors import RateLimitedError
from sonnenplatz.rate_limits import check_rate_limit, get_client_address
from sonnenplatz.reports.models import ReportReason
from sonnenplatz.reports.schemas import WebReportForm
from sonnenplatz.reports.web_reports import create_web_report
from sonnenplatz.resources import Resources, ResourcesDependency
from sonnenplatz.web.rendering import render_page

WEB_REPORT_RATE = "10/hour"

router = APIRouter(include_in_schema=False)


@router.get("/report")
async def show_report_form(location: str = "") -> HTMLResponse:
    return render_report_form({"location": location})


@router.post("/report")
async def submit_report_form(
    request: Request, session: SessionDependency, resources: ResourcesDependency
) -> HTMLResponse:
    # Validated here, so that a refusal shows the form again with what was typed.
    values = dict(await request.form(max_files=0))
    try:
        form = WebReportForm.model_validate(values)
        await check_rate_limits(resources, address=get_client_address(request), email=form.email)
    except ValidationError as error:
        invalid_fields = {detail["loc"][0] for detail in error.errors()}
        return render_report_form(values, status_code=422, invalid_fields=invalid_fields)
    except RateLimitedError:
        return render_report_form(values, status_code=429)
    report = await create_web_report(session, form=form)
    return render_page("reports/received.html", report=report)


async def check_rate_limits(resources: Resources, *, address: str, email: str) -> None:
    await check_rate_limit(resources, action="web_report", rate=WEB_REPORT_RATE, key=address)
    if email:
        await check_rate_limit(resources, action="web_report", rate=WEB_REPORT_RATE, key=email)


def render_report_form(
    values: Mapping[str, object], *, status_code: int = 200, invalid_fields: Collection[object] = ()
) -> HTMLResponse:
    return render_page(
        "reports/form.html",
        status_code=status_code,
        values=values,
        client_id=uuid4(),
        reasons=ReportReason,
        invalid_fields=invalid_fields,
        is_rate_limited=status_code == 429,
    )
