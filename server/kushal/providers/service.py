from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.errors import NotFoundError
from kushal.providers.errors import PharmacyUnavailableError
from kushal.providers.models import Provider, ProviderType
from kushal.providers.schemas import ProviderInput


async def get_verified_provider(session: AsyncSession, *, provider_id: UUID) -> Provider:
    provider = await session.get(Provider, provider_id)
    if provider is None or not provider.is_verified:
        raise NotFoundError
    return provider


async def get_verified_chemist(session: AsyncSession, *, provider_id: UUID) -> Provider:
    provider = await session.get(Provider, provider_id)
    if provider is None or not provider.is_verified or provider.type is not ProviderType.CHEMIST:
        raise PharmacyUnavailableError
    return provider


async def upsert_providers(session: AsyncSession, *, providers: Sequence[ProviderInput]) -> None:
    """Insert the non-empty `providers` as unverified. A known registration number is updated and keeps its status."""
    statement = insert(Provider)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Provider.registration_number],
            set_={name: statement.excluded[name] for name in ProviderInput.model_fields},
        ),
        [provider.model_dump() | {"is_verified": False} for provider in providers],
        execution_options={"render_nulls": True},
    )
