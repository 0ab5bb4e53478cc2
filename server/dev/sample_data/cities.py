from random import Random
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.catalog.schemas import ServiceAreaInput
from kushal.catalog.service_areas import upsert_service_areas

# Sample pincodes are scattered this far around their city's center; they are not at their true positions.
MAX_OFFSET_DEGREES = 0.03


class City(NamedTuple):
    name: str
    first_pincode: int
    last_pincode: int
    lat: float
    lng: float


CITIES = [
    City("Pune", 411001, 411062, 18.520, 73.857),
    City("Mumbai", 400001, 400104, 19.076, 72.878),
    City("Delhi", 110001, 110097, 28.614, 77.209),
    City("Bengaluru", 560001, 560110, 12.972, 77.595),
    City("Chennai", 600001, 600130, 13.060, 80.230),
    City("Kolkata", 700001, 700160, 22.573, 88.364),
    City("Hyderabad", 500001, 500100, 17.385, 78.487),
    City("Ahmedabad", 380001, 380063, 23.023, 72.571),
    City("Jaipur", 302001, 302039, 26.912, 75.787),
    City("Lucknow", 226001, 226031, 26.847, 80.946),
    City("Gurugram", 122001, 122018, 28.460, 77.027),
    City("Noida", 201301, 201318, 28.536, 77.391),
    City("Chandigarh", 160001, 160036, 30.733, 76.779),
    City("Indore", 452001, 452020, 22.720, 75.858),
    City("Bhopal", 462001, 462047, 23.260, 77.413),
    City("Nagpur", 440001, 440037, 21.146, 79.088),
    City("Nashik", 422001, 422013, 19.998, 73.790),
    City("Surat", 395001, 395017, 21.170, 72.831),
    City("Patna", 800001, 800030, 25.594, 85.138),
    City("Kochi", 682001, 682042, 9.982, 76.300),
    City("Coimbatore", 641001, 641050, 11.017, 76.956),
    City("Visakhapatnam", 530001, 530053, 17.740, 83.270),
    City("Bhubaneswar", 751001, 751031, 20.296, 85.825),
    City("Guwahati", 781001, 781040, 26.145, 91.736),
]


async def seed_service_areas(session: AsyncSession) -> None:
    random = Random(1)
    areas = [
        ServiceAreaInput(
            pincode=str(pincode),
            city=city.name,
            lat=round(city.lat + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 4),
            lng=round(city.lng + random.uniform(-MAX_OFFSET_DEGREES, MAX_OFFSET_DEGREES), 4),
            slot_capacity=random.randint(20, 40),
        )
        for city in CITIES
        for pincode in range(city.first_pincode, city.last_pincode + 1)
    ]
    await upsert_service_areas(session, areas=areas)
