from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.catalog.models import Lab, Package
from kushal.catalog.schemas import LabInput
from kushal.core.errors import NotFoundError
from kushal.staff.errors import StaffActionError


def select_labs_with_package_count(*, query: str) -> Select[Lab, int]:
    package_count = select(func.count()).where(Package.lab_id == Lab.id, Package.is_active).scalar_subquery()
    return select(Lab, package_count).where(Lab.name.icontains(query, autoescape=True)).order_by(Lab.name)


async def get_lab(session: AsyncSession, *, lab_id: UUID) -> Lab:
    lab = await session.get(Lab, lab_id)
    if lab is None:
        raise NotFoundError
    return lab


async def get_or_create_lab_ids(session: AsyncSession, *, names: Sequence[str]) -> dict[str, UUID]:
    """Return the lab id for each of `names`, ignoring case. A new lab has no city and is not certified."""
    labs = {lab.name.casefold(): lab for lab in await session.scalars(select(Lab))}
    for name in names:
        if name.casefold() not in labs:
            labs[name.casefold()] = Lab(name=name, city="", is_certified=False)
    session.add_all(labs.values())
    await session.flush()
    return {name: labs[name.casefold()].id for name in names}


async def save_lab(session: AsyncSession, *, lab: Lab, lab_input: LabInput) -> None:
    """Write `lab_input` to the new or stored `lab`, unless another lab has that name."""
    has_same_name = func.lower(Lab.name) == func.lower(lab_input.name)
    if await session.scalar(select(exists().where(has_same_name, Lab.id != lab.id))):
        raise StaffActionError("Another lab has this name", field_name="name")
    lab.name = lab_input.name
    lab.city = lab_input.city
    session.add(lab)
