from typing import Annotated

from fastapi import APIRouter, Form, Response
from pydantic import BeforeValidator, ConfigDict
from pydantic.alias_generators import to_snake
from sqlalchemy import delete, select

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.paging import PageNumberQuery, fetch_page
from kushal.catalog.models import ServiceArea
from kushal.catalog.schemas import DEFAULT_SLOT_CAPACITY, ServiceAreaInput
from kushal.catalog.service_areas import upsert_service_areas
from kushal.core.errors import NotFoundError
from kushal.core.schemas import Latitude, Longitude, Pincode, SearchText
from kushal.staff.errors import StaffActionError

router = APIRouter(prefix="/service-areas")

LIST_PATH = "/backoffice/service-areas"

BlankAsNone = BeforeValidator(lambda text: text or None)


class ServiceAreaForm(ServiceAreaInput):
    model_config = ConfigDict(alias_generator=to_snake)

    lat: Annotated[Latitude | None, BlankAsNone] = None
    lng: Annotated[Longitude | None, BlankAsNone] = None


@router.get("")
async def list_service_areas(
    context: StaffContextDep, q: SearchText = "", page_number: PageNumberQuery = 1
) -> Response:
    matches_query = ServiceArea.pincode.startswith(q, autoescape=True) | ServiceArea.city.icontains(q, autoescape=True)
    statement = select(ServiceArea).where(matches_query).order_by(ServiceArea.pincode)
    page = await fetch_page(context.session, statement, page_number=page_number)
    return context.render_page("service_areas/list.html", page=page)


@router.get("/new")
async def show_new_service_area_form(context: StaffContextDep) -> Response:
    return context.render_page("service_areas/form.html", area=ServiceArea(slot_capacity=DEFAULT_SLOT_CAPACITY))


@router.post("/new")
async def create_service_area(form: Annotated[ServiceAreaForm, Form()], context: StaffContextDep) -> Response:
    if await context.session.get(ServiceArea, form.pincode) is not None:
        raise StaffActionError("This pincode is already served", field_name="pincode")
    await upsert_service_areas(context.session, areas=[form])
    action = f"Added with capacity {form.slot_capacity}"
    return await context.finish_action(subject=f"Service area {form.pincode}", action=action, path=LIST_PATH)


@router.get("/{pincode}")
async def show_service_area_form(pincode: Pincode, context: StaffContextDep) -> Response:
    area = await context.session.get(ServiceArea, pincode)
    if area is None:
        raise NotFoundError
    return context.render_page("service_areas/form.html", area=area)


@router.post("/{pincode}")
async def update_service_area(
    pincode: Pincode, form: Annotated[ServiceAreaForm, Form()], context: StaffContextDep
) -> Response:
    await upsert_service_areas(context.session, areas=[form.model_copy(update={"pincode": pincode})])
    action = f"Updated with capacity {form.slot_capacity}"
    return await context.finish_action(subject=f"Service area {pincode}", action=action, path=LIST_PATH)


@router.post("/{pincode}/delete")
async def delete_service_area(pincode: Pincode, context: StaffContextDep) -> Response:
    await context.session.execute(delete(ServiceArea).where(ServiceArea.pincode == pincode))
    return await context.finish_action(subject=f"Service area {pincode}", action="Removed")
