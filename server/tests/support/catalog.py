from uuid import uuid4

from sqlalchemy import select

from kushal.catalog.models import Lab, Package
from kushal.catalog.schemas import PackageInput, ServiceAreaInput
from kushal.catalog.service import upsert_packages
from kushal.catalog.service_areas import upsert_service_areas


async def create_lab(session, **overrides):
    lab = Lab(**{"name": f"Lab {uuid4().hex}", "city": "Pune", "is_certified": True} | overrides)
    session.add(lab)
    await session.flush()
    return lab


async def create_package(session, *, lab=None, **overrides):
    lab = lab or await create_lab(session)
    defaults = {
        "code": uuid4().hex,
        "name": "Full Body Checkup",
        "category": "full_body",
        "tests": ["Haemoglobin"],
        "list_price_paise": 100_000,
        "offer_price_paise": 60_000,
    }
    package = PackageInput(lab_id=lab.id, **defaults | overrides)
    await upsert_packages(session, packages=[package])
    return await session.scalar(select(Package).where(Package.lab_id == lab.id, Package.code == package.code))


async def create_service_area(session, **overrides):
    area = ServiceAreaInput(**{"pincode": "411038", "city": "Pune", "slot_capacity": 20} | overrides)
    await upsert_service_areas(session, areas=[area])
