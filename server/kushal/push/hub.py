from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI


@asynccontextmanager
async def run_push_hub(app: FastAPI) -> AsyncIterator[None]:
    yield
