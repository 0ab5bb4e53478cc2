from collections.abc import Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.errors import NotFoundError
from kushal.providers.errors import PharmacyUnavailableError
from kushal.providers.models import Provider, ProviderType


async def get_provider(session: AsyncSession, *, provider_id: UUID) -> Provider:
    provider = await session.get(Provider, provider_id)
    if provider is None:
        raise NotFoundError
    return provider


async def get_verified_provider(session: AsyncSession, *, provider_id: UUID) -> Provider:
    provider = await get_provider(session, provider_id=provider_id)
    if not provider.is_verified:
        raise NotFoundError
    return provider


async def get_verified_chemist(session: AsyncSession, *, provider_id: UUID) -> Provider:
    provider = await session.get(Provider, provider_id)
    if provider is None or not provider.is_verified or provider.type is not ProviderType.CHEMIST:
        raise PharmacyUnavailableError
    return provider


async def upsert_providers(session: AsyncSession, *, providers: Sequence[dict[str, object]]) -> None:
    """Insert the non-empty `providers` as unverified. A known registration number is updated and keeps its status."""
    statement = insert(Provider)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Provider.registration_number],
            set_={name: statement.excluded[name] for name in providers[0]},
        ),
        [provider | {"is_verified": False} for provider in providers],
        execution_options={"render_nulls": True},
    )
