import asyncio
from enum import Enum, auto

from sqlalchemy.ext.asyncio import async_sessionmaker

from kushal.core.clock import Clock
from kushal.core.database import create_database_engine
from kushal.core.settings import Settings

# Per worker. If every service hangs at once, its requests and jobs still leave part of POOL_SIZE free.
MAX_REQUESTS_PER_SERVICE = 4


class ExternalService(Enum):
    SMS_GATEWAY = auto()
    PAYMENT_PROCESSOR = auto()
    FILE_STORAGE = auto()


class Runtime:
    """The per-process resources that requests and jobs share."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.semaphores = {service: asyncio.Semaphore(MAX_REQUESTS_PER_SERVICE) for service in ExternalService}
        self.engine = create_database_engine(settings.database_url)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.autocommit_session_factory = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )
