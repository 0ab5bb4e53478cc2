from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Form, Response
from pydantic import model_validator
from sqlalchemy import exists, select

from kushal.appointments.states import cancel_provider_appointments
from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.imports.providers import ProviderRow, save_provider_rows
from kushal.backoffice.opening_hours import format_weekdays
from kushal.backoffice.paging import PageNumberQuery, fetch_page
from kushal.core.schemas import SearchText
from kushal.providers.models import Provider, ProviderType
from kushal.providers.service import get_provider
from kushal.staff.errors import StaffActionError

router = APIRouter(prefix="/providers")


class ProviderForm(ProviderRow):
    @model_validator(mode="before")
    @classmethod
    def convert_to_cells(cls, fields: dict[str, str | list[str]]) -> dict[str, str]:
        # FastAPI passes the text of a list field, open_weekdays, inside a list.
        return {name: "".join(text) for name, text in fields.items() if text}


def _get_list_path(*, is_verified: bool) -> str:
    return f"/backoffice/providers?status={'verified' if is_verified else 'unverified'}"


@router.get("")
async def list_providers(
    context: StaffContextDep,
    status: Literal["unverified", "verified"] = "unverified",
    q: SearchText = "",
    page_number: PageNumberQuery = 1,
) -> Response:
    statement = select(Provider).order_by(Provider.name, Provider.id)
    if q:
        statement = statement.where(
            Provider.name.icontains(q, autoescape=True) | (Provider.registration_number == q.upper())
        )
    else:
        statement = statement.where(Provider.is_verified == (status == "verified"))
    page = await fetch_page(context.session, statement, page_number=page_number)
    return context.render_page("providers/list.html", page=page, status=status, q=q)


@router.get("/new")
async def show_new_provider_form(context: StaffContextDep) -> Response:
    return context.render_page("providers/form.html", provider=Provider(), types=ProviderType, weekdays="Mon-Sat")


@router.post("/new")
async def create_provider(form: Annotated[ProviderForm, Form()], context: StaffContextDep) -> Response:
    if await context.session.scalar(select(exists().where(Provider.registration_number == form.registration_number))):
        raise StaffActionError("Another provider has this registration number", field_name="registration_number")
    await save_provider_rows(context.session, [form])
    path = _get_list_path(is_verified=False)
    return await context.finish_action(subject=f"Provider {form.name}", action="Added", path=path)


@router.get("/{provider_id}")
async def show_provider_form(provider_id: UUID, context: StaffContextDep) -> Response:
    provider = await get_provider(context.session, provider_id=provider_id)
    weekdays = format_weekdays(provider.open_weekdays)
    return context.render_page("providers/form.html", provider=provider, types=ProviderType, weekdays=weekdays)


@router.post("/{provider_id}")
async def update_provider(
    provider_id: UUID, form: Annotated[ProviderForm, Form()], context: StaffContextDep
) -> Response:
    provider = await get_provider(context.session, provider_id=provider_id)
    if form.registration_number != provider.registration_number:
        raise StaffActionError("This identifies the provider, so it can't be changed", field_name="registration_number")
    await save_provider_rows(context.session, [form])
    path = _get_list_path(is_verified=provider.is_verified)
    return await context.finish_action(subject=f"Provider {form.name}", action="Updated", path=path)


@router.post("/{provider_id}/verification")
async def set_verification(
    provider_id: UUID, is_verified: Annotated[bool, Form()], context: StaffContextDep
) -> Response:
    provider = await get_provider(context.session, provider_id=provider_id)
    provider.is_verified = is_verified
    if not is_verified:
        await cancel_provider_appointments(context.session, provider_id=provider_id, now=context.now)
    action = "Verified" if is_verified else "Verification revoked"
    return await context.finish_action(subject=f"Provider {provider.name}", action=action)
