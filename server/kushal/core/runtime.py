from sqlalchemy.ext.asyncio import async_sessionmaker

from kushal.core.clock import Clock
from kushal.core.database import create_database_engine
from kushal.core.settings import Settings


class Runtime:
    """The per-process resources that requests and jobs share."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings.database_url)
        self.session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self.autocommit_session_factory = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"), expire_on_commit=False
        )
