from collections.abc import Iterable, Mapping
from typing import NamedTuple

from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from kushal.core.formatting import format_date, format_date_time, format_phone, format_time
from kushal.core.money import format_rupees


class NavigationLink(NamedTuple):
    label: str
    path: str
    icon: str


NAVIGATION = {
    "Operations": [
        NavigationLink("Bookings", "/backoffice/bookings", "clipboard-list"),
        NavigationLink("Refills", "/backoffice/refills", "pill"),
        NavigationLink("Appointments", "/backoffice/appointments", "calendar-check"),
    ],
    "Catalogue": [
        NavigationLink("Labs", "/backoffice/labs", "building"),
        NavigationLink("Packages", "/backoffice/packages", "flask-conical"),
        NavigationLink("Service areas", "/backoffice/service-areas", "map-pin"),
    ],
    "Manage": [
        NavigationLink("Providers", "/backoffice/providers", "stethoscope"),
        NavigationLink("Challenges", "/backoffice/challenges", "trophy"),
        NavigationLink("Import", "/backoffice/imports", "upload"),
        NavigationLink("Audit log", "/backoffice/audit-log", "scroll-text"),
    ],
}


def format_label(enum_value: str) -> str:
    return enum_value.replace("_", " ").capitalize()


def list_options(enum_values: Iterable[str]) -> list[tuple[str, str]]:
    return [(value, format_label(value)) for value in enum_values]


ENVIRONMENT = Environment(
    loader=PackageLoader("kushal.backoffice"),
    autoescape=True,
    auto_reload=False,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
ENVIRONMENT.filters.update(
    date=format_date,
    time=format_time,
    date_time=format_date_time,
    phone=format_phone,
    label=format_label,
    options=list_options,
    rupees=format_rupees,
    number="{:,}".format,
)


def render_template(
    request: Request, template_name: str, variables: Mapping[str, object], *, status_code: int = 200
) -> Response:
    html = ENVIRONMENT.get_template(template_name).render(variables, request=request, navigation=NAVIGATION)
    return HTMLResponse(html, status_code=status_code)
