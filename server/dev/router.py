"""Routes that the preview's dev panel and the end-to-end tests call."""

from collections.abc import Sequence

from fastapi import APIRouter, Request

from dev.clock import AdjustableClock
from dev.sample_values import SampleValue, list_sample_values
from dev.sms_inbox import ReceivedSms, SmsInbox
from kushal.core.dependencies import get_runtime
from kushal.core.jobs import Job
from kushal.core.phone import Phone
from kushal.core.schemas import ApiModel, Instant, ItemList


class ClockState(ApiModel):
    now: Instant


def create_dev_router(*, sms_inbox: SmsInbox, clock: AdjustableClock, jobs: Sequence[Job]) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/sms")
    async def list_sms(phone: Phone | None = None) -> ItemList[ReceivedSms]:
        return ItemList(items=sms_inbox.list_messages(phone))

    @router.get("/sample-values")
    async def get_sample_values(request: Request) -> ItemList[SampleValue]:
        return ItemList(items=list_sample_values(str(request.base_url).removesuffix("/")))

    @router.get("/clock")
    async def get_clock() -> ClockState:
        return ClockState(now=clock.get_now())

    @router.put("/clock")
    async def set_clock(body: ClockState, request: Request) -> ClockState:
        """Set the clock, then run every job once, as the scheduler would have in the skipped time."""
        clock.set_now(body.now)
        for job in jobs:
            await job.run(get_runtime(request))
        return ClockState(now=clock.get_now())

    return router
