from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.paging import PageNumberQuery, fetch_row_page
from kushal.catalog import labs
from kushal.catalog.models import Lab
from kushal.catalog.schemas import LabInput
from kushal.core.schemas import SearchText

router = APIRouter(prefix="/labs")

LIST_PATH = "/backoffice/labs"


@router.get("")
async def list_labs(context: StaffContextDep, q: SearchText = "", page_number: PageNumberQuery = 1) -> Response:
    page = await fetch_row_page(context.session, labs.select_labs_with_package_count(query=q), page_number=page_number)
    return context.render_page("labs/list.html", page=page)


@router.get("/new")
async def show_new_lab_form(context: StaffContextDep) -> Response:
    return context.render_page("labs/form.html", lab=None)


@router.post("/new")
async def create_lab(form: Annotated[LabInput, Form()], context: StaffContextDep) -> Response:
    await labs.save_lab(context.session, lab=Lab(is_certified=False), lab_input=form)
    return await context.finish_action(subject=f"Lab {form.name}", action="Added", path=LIST_PATH)


@router.get("/{lab_id}")
async def show_lab_form(lab_id: UUID, context: StaffContextDep) -> Response:
    return context.render_page("labs/form.html", lab=await labs.get_lab(context.session, lab_id=lab_id))


@router.post("/{lab_id}")
async def update_lab(lab_id: UUID, form: Annotated[LabInput, Form()], context: StaffContextDep) -> Response:
    lab = await labs.get_lab(context.session, lab_id=lab_id)
    await labs.save_lab(context.session, lab=lab, lab_input=form)
    return await context.finish_action(subject=f"Lab {lab.name}", action="Updated", path=LIST_PATH)


@router.post("/{lab_id}/certification")
async def set_certification(lab_id: UUID, is_certified: Annotated[bool, Form()], context: StaffContextDep) -> Response:
    lab = await labs.get_lab(context.session, lab_id=lab_id)
    lab.is_certified = is_certified
    action = "Certified" if is_certified else "Certification withdrawn"
    return await context.finish_action(subject=f"Lab {lab.name}", action=action)
