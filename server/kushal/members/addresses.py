from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.core.errors import NotFoundError
from kushal.members.errors import AddressLimitError
from kushal.members.models import Address
from kushal.members.schemas import AddressInput

MAX_ADDRESSES = 20


async def list_addresses(session: AsyncSession, *, user_id: UUID) -> Sequence[Address]:
    addresses = await session.scalars(
        select(Address).where(Address.user_id == user_id).order_by(Address.created_at, Address.id)
    )
    return addresses.all()


async def get_address(session: AsyncSession, *, user_id: UUID, address_id: UUID) -> Address:
    address = await session.scalar(select(Address).where(Address.id == address_id, Address.user_id == user_id))
    if address is None:
        raise NotFoundError
    return address


def _apply_address(address: Address, *, address_input: AddressInput, account_phone: str) -> None:
    address.label = address_input.label
    address.line = address_input.line
    address.pincode = address_input.pincode
    address.contact_phone = address_input.contact_phone or account_phone
    address.lat = address_input.lat
    address.lng = address_input.lng


async def create_address(
    session: AsyncSession, *, user_id: UUID, address_input: AddressInput, idempotency_key: str | None, now: datetime
) -> Address:
    """Create an address. A retry with the same `idempotency_key` updates the one that the first request created."""
    user = await lock_user(session, user_id=user_id)
    addresses = await list_addresses(session, user_id=user_id)

    address = next((saved for saved in addresses if idempotency_key and saved.idempotency_key == idempotency_key), None)
    if address is None:
        if len(addresses) >= MAX_ADDRESSES:
            raise AddressLimitError(limit=MAX_ADDRESSES)
        address = Address(user_id=user_id, idempotency_key=idempotency_key, created_at=now)
    _apply_address(address, address_input=address_input, account_phone=user.phone)
    session.add(address)
    await session.flush()
    return address


async def update_address(
    session: AsyncSession, *, user_id: UUID, address_id: UUID, address_input: AddressInput
) -> Address:
    user = await lock_user(session, user_id=user_id)
    address = await get_address(session, user_id=user_id, address_id=address_id)
    _apply_address(address, address_input=address_input, account_phone=user.phone)
    return address


async def delete_address(session: AsyncSession, *, user_id: UUID, address_id: UUID) -> None:
    await lock_user(session, user_id=user_id)
    await session.delete(await get_address(session, user_id=user_id, address_id=address_id))
