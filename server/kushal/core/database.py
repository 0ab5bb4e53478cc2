from datetime import datetime
from enum import StrEnum
from typing import ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Enum, Index, MetaData, Result, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.engine.interfaces import IsolationLevel
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

POOL_SIZE = 20
# For a new connection and for a pooled one. It is shorter than the app's 10 s request timeout.
CONNECTION_TIMEOUT_SECONDS = 8

# Per connection. The server has more distinct statements than the default of 100.
PREPARED_STATEMENT_CACHE_SIZE = 400

SERVER_SETTINGS = {
    # One transposition ("thyriod") scores 0.5, below pg_trgm's default threshold of 0.6.
    "pg_trgm.word_similarity_threshold": "0.4",
    # JIT compilation takes longer than any query that this server runs.
    "jit": "off",
    # Releases the row locks of a worker whose machine is lost without closing its connections.
    "idle_in_transaction_session_timeout": "2min",
}


def _list_enum_values(enum_type: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_type]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=_list_enum_values),
    }


class Record(Base):
    """A table with a random UUID primary key."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)


def build_trigram_index(column_name: str) -> Index:
    return Index(None, column_name, postgresql_using="gin", postgresql_ops={column_name: "gin_trgm_ops"})


def list_row_dicts(result: Result[*tuple[object, ...]]) -> list[dict[str, object]]:
    """Return the rows as plain dicts, which pydantic validates without calling back into Python."""
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def create_database_engine(database_url: str, *, isolation_level: IsolationLevel = "READ COMMITTED") -> AsyncEngine:
    # asyncpg parses the URL itself, because SQLAlchemy's parser rejects libpq parameters such as sslmode.
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            "dsn": database_url,
            "server_settings": SERVER_SETTINGS,
            "timeout": CONNECTION_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_CACHE_SIZE,
        },
        isolation_level=isolation_level,
        skip_autocommit_rollback=True,
        pool_timeout=CONNECTION_TIMEOUT_SECONDS,
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Reuses the connection whose statements are already prepared.
        pool_use_lifo=True,
        hide_parameters=True,
    )
