from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from pydantic import BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_snake
from sqlalchemy import exists, select

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.fields import RupeeAmount, TurnaroundDuration
from kushal.backoffice.paging import PageNumberQuery, fetch_row_page
from kushal.catalog.labs import get_lab
from kushal.catalog.models import Lab, Package, PackageCategory
from kushal.catalog.schemas import DEFAULT_SORT_ORDER, AliasList, PackageInput, TestList
from kushal.catalog.service import get_package, upsert_packages
from kushal.core.money import format_rupees
from kushal.core.schemas import SearchText
from kushal.staff.errors import StaffActionError

router = APIRouter(prefix="/packages")

LIST_PATH = "/backoffice/packages"

TextareaLines = BeforeValidator(lambda texts: [line for text in texts for line in text.splitlines() if line.strip()])


class PackageForm(PackageInput):
    model_config = ConfigDict(alias_generator=to_snake)

    tests: Annotated[TestList, TextareaLines]
    aliases: Annotated[AliasList, TextareaLines] = Field(default=[])
    list_price_paise: RupeeAmount
    offer_price_paise: RupeeAmount
    turnaround_hours: TurnaroundDuration
    is_active: bool = False

    def describe_offer(self) -> str:
        return f"{'active' if self.is_active else 'inactive'} at {format_rupees(self.offer_price_paise)}"


@router.get("")
async def list_packages(context: StaffContextDep, q: SearchText = "", page_number: PageNumberQuery = 1) -> Response:
    matches_query = (Package.name + " " + Package.code + " " + Lab.name).icontains(q, autoescape=True)
    statement = (
        select(Package, Lab).join(Lab).where(matches_query).order_by(Package.sort_order, Package.name, Package.id)
    )
    page = await fetch_row_page(context.session, statement, page_number=page_number)
    return context.render_page("packages/list.html", page=page)


@router.get("/new")
async def show_new_package_form(context: StaffContextDep) -> Response:
    lab_options = (await context.session.execute(select(Lab.id, Lab.name).order_by(Lab.name))).all()
    package = Package(tests=[], aliases=[], fasting_hours=0, is_active=True, sort_order=DEFAULT_SORT_ORDER)
    return context.render_page(
        "packages/form.html", package=package, lab_options=lab_options, categories=PackageCategory
    )


@router.post("/new")
async def create_package(form: Annotated[PackageForm, Form()], context: StaffContextDep) -> Response:
    lab = await get_lab(context.session, lab_id=form.lab_id)
    if await context.session.scalar(select(exists().where(Package.lab_id == lab.id, Package.code == form.code))):
        raise StaffActionError(f"{lab.name} has another package with this code", field_name="code")
    await upsert_packages(context.session, packages=[form])
    action = f"Added, {form.describe_offer()}"
    return await context.finish_action(subject=f"Package {form.name}", action=action, path=LIST_PATH)


@router.get("/{package_id}")
async def show_package_form(package_id: UUID, context: StaffContextDep) -> Response:
    package = await get_package(context.session, package_id=package_id)
    lab = await get_lab(context.session, lab_id=package.lab_id)
    return context.render_page(
        "packages/form.html", package=package, lab_options=[(lab.id, lab.name)], categories=PackageCategory
    )


@router.post("/{package_id}")
async def update_package(package_id: UUID, form: Annotated[PackageForm, Form()], context: StaffContextDep) -> Response:
    package = await get_package(context.session, package_id=package_id)
    identity = {"lab_id": package.lab_id, "code": package.code}
    await upsert_packages(context.session, packages=[form.model_copy(update=identity)])
    action = f"Updated, {form.describe_offer()}"
    return await context.finish_action(subject=f"Package {form.name}", action=action, path=LIST_PATH)
