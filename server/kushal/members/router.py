from uuid import UUID

from fastapi import APIRouter, Depends

from kushal.auth.dependencies import UserIdDep, get_identity
from kushal.core.dependencies import IdempotencyKeyHeader, NowDep, SessionDep
from kushal.core.schemas import ItemList, SearchText
from kushal.members import addresses, locations, service
from kushal.members.schemas import (
    AddressInput,
    AddressResponse,
    LocationResponse,
    MemberInput,
    MemberResponse,
    NearestChemistResponse,
)

router = APIRouter(tags=["members"])


@router.get("/members")
async def list_members(session: SessionDep, user_id: UserIdDep) -> ItemList[MemberResponse]:
    members = await service.list_members(session, user_id=user_id)
    return ItemList(items=[MemberResponse.model_validate(member) for member in members])


@router.post("/members", status_code=201)
async def create_member(
    body: MemberInput,
    session: SessionDep,
    user_id: UserIdDep,
    now: NowDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> MemberResponse:
    member = await service.create_member(
        session, user_id=user_id, member_input=body, idempotency_key=idempotency_key, now=now
    )
    return MemberResponse.model_validate(member)


@router.put("/members/{member_id}")
async def update_member(
    member_id: UUID, body: MemberInput, session: SessionDep, user_id: UserIdDep, now: NowDep
) -> MemberResponse:
    member = await service.get_member(session, user_id=user_id, member_id=member_id)
    await service.update_member(session, member=member, member_input=body, now=now)
    return MemberResponse.model_validate(member)


@router.get("/providers/nearest-chemist")
async def find_nearest_chemist(session: SessionDep, user_id: UserIdDep) -> NearestChemistResponse:
    return NearestChemistResponse(chemist=await locations.find_nearest_chemist(session, user_id=user_id))


@router.get("/saved-locations")
async def list_saved_locations(session: SessionDep, user_id: UserIdDep) -> ItemList[LocationResponse]:
    return ItemList(items=await locations.list_saved_locations(session, user_id=user_id))


@router.get("/cities", dependencies=[Depends(get_identity)])
async def search_cities(session: SessionDep, q: SearchText = "") -> ItemList[LocationResponse]:
    return ItemList(items=await locations.search_cities(session, query=q))


@router.get("/addresses")
async def list_addresses(session: SessionDep, user_id: UserIdDep) -> ItemList[AddressResponse]:
    saved_addresses = await addresses.list_addresses(session, user_id=user_id)
    return ItemList(items=[AddressResponse.model_validate(address) for address in saved_addresses])


@router.post("/addresses", status_code=201)
async def create_address(
    body: AddressInput,
    session: SessionDep,
    user_id: UserIdDep,
    now: NowDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> AddressResponse:
    address = await addresses.create_address(
        session, user_id=user_id, address_input=body, idempotency_key=idempotency_key, now=now
    )
    return AddressResponse.model_validate(address)


@router.put("/addresses/{address_id}")
async def update_address(
    address_id: UUID, body: AddressInput, session: SessionDep, user_id: UserIdDep
) -> AddressResponse:
    address = await addresses.update_address(session, user_id=user_id, address_id=address_id, address_input=body)
    return AddressResponse.model_validate(address)


@router.delete("/addresses/{address_id}", status_code=204)
async def delete_address(address_id: UUID, session: SessionDep, user_id: UserIdDep) -> None:
    await addresses.delete_address(session, user_id=user_id, address_id=address_id)
