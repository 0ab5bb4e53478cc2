"""The development entry point: the real application with a fake processor, a local SMS inbox and sample data."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import AdjustableClock
from dev.databases import get_database_url, prepare_database
from dev.router import create_dev_router
from dev.sample_data.near_active_tier import restore_points_on_sign_in
from dev.sample_data.seed import seed_if_empty
from dev.sample_values import list_sample_values
from dev.settings import build_settings
from dev.sms_inbox import SmsInbox
from kushal.main import create_app, list_jobs
from tests.fakes.payment_provider import FakePaymentProvider

STORAGE_DIRECTORY = Path(__file__).parent.parent / "storage"


def run_server(
    host: Annotated[
        str, typer.Option(envvar="DEV_HOST", help="Anyone who can reach it can read the SMS inbox.")
    ] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    should_reset: Annotated[
        bool, typer.Option("--reset", help="Drop the database and restore the sample data.")
    ] = False,
    database_suffix: Annotated[str, typer.Option(help="Appended to the database name in DATABASE_URL.")] = "",
) -> None:
    database_url = get_database_url(database_suffix)
    prepare_database(database_url, should_reset=should_reset)

    sms_inbox = SmsInbox()
    sms_inbox.controller.start()
    settings = build_settings(database_url=database_url, storage_directory=STORAGE_DIRECTORY, sms_inbox=sms_inbox)
    clock = AdjustableClock()
    asyncio.run(seed_if_empty(settings, clock))

    base_url = f"http://{host}:{port}"
    payment_provider = FakePaymentProvider(base_url)
    app = create_app(settings, payment_provider, clock)
    app.include_router(payment_provider.create_router())
    app.include_router(create_dev_router(sms_inbox=sms_inbox, clock=clock, jobs=list_jobs(payment_provider)))
    app.middleware("http")(restore_points_on_sign_in)
    app_with_cors = CORSMiddleware(
        app, allow_origin_regex=r"http://(localhost|127\.0\.0\.1):\d+", allow_methods=["*"], allow_headers=["*"]
    )

    typer.echo(f"API at {base_url}; sign-in codes at {base_url}/dev/sms")
    for sample in list_sample_values(base_url):
        typer.echo(f"{sample.value:<20} {sample.description}")
    uvicorn.run(app_with_cors, host=host, port=port, log_level="warning")


typer.run(run_server)
