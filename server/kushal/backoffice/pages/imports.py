from uuid import UUID

from fastapi import APIRouter, Response, UploadFile
from fastapi.responses import RedirectResponse
from sqlalchemy import delete, select

from kushal.backoffice.context import StaffContext, StaffContextDep
from kushal.backoffice.imports.models import ImportDraft
from kushal.backoffice.imports.plan import apply_import_plan, build_import_plan, read_import_file
from kushal.backoffice.imports.preview import MAX_LISTED_ROWS, describe_changes
from kushal.backoffice.imports.registry import IMPORTERS, get_importer
from kushal.backoffice.imports.tables import MAX_ROWS
from kushal.files.service import MAX_FILE_MEGABYTES, MAX_UPLOAD_BODY_BYTES
from kushal.staff.errors import StaffActionError

router = APIRouter(prefix="/imports")

FORM_PATH = "/backoffice/imports"


async def _get_draft(context: StaffContext, *, draft_id: UUID) -> ImportDraft:
    is_own_draft = ImportDraft.token_digest == context.staff_session.token_digest
    draft = await context.session.scalar(select(ImportDraft).where(ImportDraft.id == draft_id, is_own_draft))
    if draft is None:
        raise StaffActionError("That file has already been imported, or was replaced by a later upload.")
    return draft


@router.get("")
async def show_upload_form(context: StaffContextDep, kind: str = IMPORTERS[0].name) -> Response:
    return context.render_page(
        "imports/upload.html",
        importers=IMPORTERS,
        importer=get_importer(kind),
        max_megabytes=MAX_FILE_MEGABYTES,
        max_rows=MAX_ROWS,
    )


@router.post("/{kind}", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_import_file(kind: str, file: UploadFile, context: StaffContextDep) -> Response:
    importer = get_importer(kind)
    form = await context.request.form()
    default_fields = [column.field_name for column in importer.columns if column.accepts_default]
    defaults = {name: str(form[name]) for name in default_fields if form.get(name)}
    content = await file.read()
    # Refuses an unreadable file here, so that the reason is shown on the upload form.
    await read_import_file(importer=importer, content=content, defaults=defaults)

    token_digest = context.staff_session.token_digest
    await context.session.execute(delete(ImportDraft).where(ImportDraft.token_digest == token_digest))
    draft = ImportDraft(token_digest=token_digest, importer_name=importer.name, content=content, defaults=defaults)
    context.session.add(draft)
    await context.session.flush()
    return RedirectResponse(f"{FORM_PATH}/drafts/{draft.id}", status_code=303)


@router.get("/drafts/{draft_id}")
async def show_import_preview(draft_id: UUID, context: StaffContextDep) -> Response:
    draft = await _get_draft(context, draft_id=draft_id)
    importer = get_importer(draft.importer_name)
    plan = await build_import_plan(context.session, importer=importer, content=draft.content, defaults=draft.defaults)
    return context.render_page(
        "imports/preview.html", plan=plan, changes=describe_changes(plan), errors=plan.errors[:MAX_LISTED_ROWS]
    )


@router.post("/drafts/{draft_id}")
async def confirm_import(draft_id: UUID, context: StaffContextDep) -> Response:
    draft = await _get_draft(context, draft_id=draft_id)
    importer = get_importer(draft.importer_name)
    plan = await build_import_plan(context.session, importer=importer, content=draft.content, defaults=draft.defaults)
    await apply_import_plan(context.session, plan=plan)
    await context.session.delete(draft)
    return await context.finish_action(
        subject=f"{importer.title} import", action=plan.format_summary(), path=f"{FORM_PATH}?kind={importer.name}"
    )
