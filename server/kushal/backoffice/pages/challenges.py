from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.paging import PageNumberQuery, fetch_row_page
from kushal.community import challenge_admin
from kushal.community.points import DAILY_STEP_GOAL
from kushal.community.schemas import ChallengeInput
from kushal.core.clock import get_ist_date

router = APIRouter(prefix="/challenges")

LIST_PATH = "/backoffice/challenges"


@router.get("")
async def list_challenges(context: StaffContextDep, page_number: PageNumberQuery = 1) -> Response:
    page = await fetch_row_page(context.session, challenge_admin.SELECT_CHALLENGES_WITH_COUNTS, page_number=page_number)
    return context.render_page(
        "challenges/list.html", page=page, today=get_ist_date(context.now), step_goal=DAILY_STEP_GOAL
    )


@router.get("/new")
async def show_new_challenge_form(context: StaffContextDep) -> Response:
    return context.render_page("challenges/form.html", today=get_ist_date(context.now), step_goal=DAILY_STEP_GOAL)


@router.post("/new")
async def create_challenge(form: Annotated[ChallengeInput, Form()], context: StaffContextDep) -> Response:
    await challenge_admin.create_challenge(context.session, challenge_input=form, now=context.now)
    return await context.finish_action(subject=f"Challenge {form.title}", action="Added", path=LIST_PATH)


@router.post("/{challenge_id}/delete")
async def delete_challenge(challenge_id: UUID, context: StaffContextDep) -> Response:
    challenge = await challenge_admin.delete_challenge(context.session, challenge_id=challenge_id, now=context.now)
    return await context.finish_action(subject=f"Challenge {challenge.title}", action="Deleted")
