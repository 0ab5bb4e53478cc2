"""The application factory. In production, run `uvicorn --factory kushal.main:create_production_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from pkgutil import resolve_name

from fastapi import FastAPI

from kushal.accounts.router import router as accounts_router
from kushal.appointments.router import router as appointments_router
from kushal.auth.jobs import AUTH_JOBS
from kushal.auth.router import router as auth_router
from kushal.backoffice.app import mount_backoffice
from kushal.bookings.jobs import list_booking_jobs
from kushal.bookings.router import router as bookings_router
from kushal.catalog.router import router as catalog_router
from kushal.community.jobs import COMMUNITY_JOBS
from kushal.community.router import router as community_router
from kushal.core.clock import Clock, SystemClock
from kushal.core.error_responses import ErrorResponse, register_error_handlers
from kushal.core.headers import DefaultHeadersMiddleware
from kushal.core.jobs import Job, create_scheduler
from kushal.core.logs import configure_logging
from kushal.core.probes import router as probes_router
from kushal.core.rate_limits import RATE_LIMIT_JOBS
from kushal.core.runtime import Runtime
from kushal.core.settings import ProductionSettings, Settings
from kushal.core.sms_outbox import SMS_JOBS
from kushal.files.jobs import FILE_JOBS
from kushal.files.router import router as files_router
from kushal.health.router import router as health_router
from kushal.medicines.jobs import MEDICINE_JOBS
from kushal.medicines.router import router as medicines_router
from kushal.members.router import router as members_router
from kushal.payments.jobs import list_payment_jobs
from kushal.payments.provider import PaymentProvider
from kushal.payments.router import router as payments_router
from kushal.providers.router import router as providers_router
from kushal.push.hub import run_push_hub
from kushal.push.router import message_router as push_message_router
from kushal.push.router import router as push_router
from kushal.refills.router import router as refills_router
from kushal.staff.jobs import STAFF_JOBS

# Upload routes raise this limit for themselves.
MAX_BODY_BYTES = 256 * 1024

# Matched in order: /providers/nearest-chemist, in members_router, must precede /providers/{provider_id}.
ROUTERS = [
    catalog_router,
    auth_router,
    accounts_router,
    members_router,
    bookings_router,
    payments_router,
    files_router,
    push_router,
    providers_router,
    appointments_router,
    medicines_router,
    refills_router,
    health_router,
    community_router,
    probes_router,
]


def list_jobs(payment_provider: PaymentProvider) -> list[Job]:
    return [
        *AUTH_JOBS,
        *RATE_LIMIT_JOBS,
        *list_booking_jobs(payment_provider),
        *list_payment_jobs(payment_provider),
        *FILE_JOBS,
        *STAFF_JOBS,
        *MEDICINE_JOBS,
        *COMMUNITY_JOBS,
        *SMS_JOBS,
    ]


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    scheduler = create_scheduler(runtime, list_jobs(app.state.payment_provider))
    scheduler.start()
    # Modules, models and routes last as long as the process, so no collection needs to scan them again.
    gc.freeze()
    async with run_push_hub(app):
        yield
    scheduler.shutdown()
    await runtime.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes without their runtime, which is enough to export the OpenAPI document."""
    app = FastAPI(
        title="Kushal",
        version=version("kushal"),
        lifespan=run_background_services,
        max_body_size=MAX_BODY_BYTES,
        webhooks=push_message_router,
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "Refusal"},
            "413": {
                "model": ErrorResponse,
                "content": {"text/plain": {"schema": {"type": "string"}}},
                "description": "Too large. A Content-Length above the route's limit is refused in plain text",
            },
            "503": {"model": ErrorResponse, "description": "Temporary failure"},
        },
    )
    # A phone's HTTP cache would otherwise keep health data after sign-out.
    app.add_middleware(DefaultHeadersMiddleware, headers={"Cache-Control": "no-store"})
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, payment_provider: PaymentProvider, clock: Clock) -> FastAPI:
    app = create_api()
    app.state.runtime = Runtime(settings, clock)
    app.state.payment_provider = payment_provider
    mount_backoffice(app)
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    settings = ProductionSettings()
    create_payment_provider = resolve_name(settings.payment_provider)
    return create_app(settings, create_payment_provider(), SystemClock())
