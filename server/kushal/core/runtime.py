import asyncio
from enum import Enum, auto

from sqlalchemy.ext.asyncio import async_sessionmaker

from kushal.core.clock import Clock
from kushal.core.database import POOL_SIZE, create_database_engine
from kushal.core.settings import Settings

# Per worker. The remaining connections keep jobs, sockets and the readiness check running under load.
MAX_REQUEST_SESSIONS = POOL_SIZE - 4
# Even if every service hangs at once, some of MAX_REQUEST_SESSIONS remain.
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
        self.session_semaphore = asyncio.Semaphore(MAX_REQUEST_SESSIONS)
        self.service_semaphores = {service: asyncio.Semaphore(MAX_REQUESTS_PER_SERVICE) for service in ExternalService}
        # The engines share one pool. Its default level suits reads, because changing a connection's level takes time.
        self.autocommit_engine = create_database_engine(settings.database_url, isolation_level="AUTOCOMMIT")
        self.engine = self.autocommit_engine.execution_options(isolation_level="READ COMMITTED")
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.autocommit_session_factory = async_sessionmaker(self.autocommit_engine, expire_on_commit=False)
