"""Fictional providers of every type around each sample city."""

from datetime import datetime, time, timedelta
from math import cos, radians, sin, tau
from random import Random

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.cities import CITIES, City
from dev.sample_data.family import SampleFamily
from kushal.appointments.models import Appointment, AppointmentState
from kushal.appointments.slots import list_slot_starts
from kushal.providers.models import Provider, ProviderType

KM_PER_DEGREE = 111.195
MAX_DISTANCE_KM = 14
VERIFIED_FRACTION = 0.88

PROVIDER_COUNTS = {
    ProviderType.DOCTOR: 24,
    ProviderType.CLINIC: 10,
    ProviderType.LAB: 8,
    ProviderType.PHYSIO: 8,
    ProviderType.CHEMIST: 12,
}
SPECIALTIES = {
    ProviderType.DOCTOR: "General medicine,Paediatrics,Gynaecology,Cardiology,Diabetology,Dermatology,Orthopaedics,ENT",
    ProviderType.CLINIC: "General medicine,Dentistry,Eye care,Paediatrics",
    ProviderType.LAB: "Pathology,Radiology",
    ProviderType.PHYSIO: "Sports injuries,Back and neck,Elder care,Stroke recovery",
}
BUSINESS_SUFFIXES = {
    ProviderType.CLINIC: "Clinic,Polyclinic,Care Centre",
    ProviderType.LAB: "Diagnostics,Diagnostic Centre",
    ProviderType.PHYSIO: "Physiotherapy,Physio Studio,Rehab Centre",
    ProviderType.CHEMIST: "Medical,Pharmacy,Chemists",
}
BUSINESS_NAMES = (
    "Tulsi,Navjeevan,Suvidha,Gulmohar,Ashirwad,Nirmal,Parijat,Sparsh,Chinar,Anand,Kalpataru,Neem Tree,Sahyadri"
)
FIRST_NAMES = "Neha,Imran,Kavita,Arjun,Meera,Joseph,Sunita,Harpreet,Lakshmi,Rohan,Farida,Vivek,Ananya,Sanjay"
LAST_NAMES = "Joshi,Shaikh,Nair,Banerjee,Reddy,Fernandes,Gill,Iyer,Patel,Verma,Das,Menon,Saxena,Bora"
STREETS = "Station Road,MG Road,Market Lane,College Road,Lake View Road,Nehru Marg,Temple Street,Ring Road"

# Physiotherapists on either side of a 5 km search from the center of Pune: name, distance_km, is_verified.
BOUNDARY_PHYSIOS = [
    ("Stride Physio Studio", 4.9, True),
    ("Hilltop Physiotherapy", 5.1, True),
    ("Quick Relief Physio", 1.0, False),
]


def _choose_word(random: Random, comma_separated_words: str) -> str:
    return random.choice(comma_separated_words.split(","))


def _generate_names(random: Random, provider_type: ProviderType) -> list[str]:
    if provider_type is ProviderType.DOCTOR:
        names = [f"Dr {first} {last}" for first in FIRST_NAMES.split(",") for last in LAST_NAMES.split(",")]
    else:
        names = [
            f"{name} {_choose_word(random, BUSINESS_SUFFIXES[provider_type])}" for name in BUSINESS_NAMES.split(",")
        ]
    return random.sample(names, PROVIDER_COUNTS[provider_type])


def _build_provider(
    random: Random, *, city: City, provider_type: ProviderType, name: str, distance_km: float, is_verified: bool
) -> Provider:
    bearing = random.uniform(0, tau)
    is_chemist = provider_type is ProviderType.CHEMIST
    has_fee = provider_type not in {ProviderType.CHEMIST, ProviderType.LAB}
    return Provider(
        registration_number=f"{city.name[:3].upper()}/{random.randint(1998, 2024)}/{random.randint(10_000, 99_999)}",
        type=provider_type,
        name=name,
        specialty=None if is_chemist else _choose_word(random, SPECIALTIES[provider_type]),
        address=f"{random.randint(1, 180)} {_choose_word(random, STREETS)}, {city.name}",
        phone=f"+9198765{random.randint(10_000, 39_999)}",
        lat=round(city.lat + distance_km * cos(bearing) / KM_PER_DEGREE, 5),
        lng=round(city.lng + distance_km * sin(bearing) / KM_PER_DEGREE / cos(radians(city.lat)), 5),
        fee_paise=random.randrange(300, 1200, 50) * 100 if has_fee else None,
        rating=round(random.uniform(3.8, 4.9), 1),
        rating_count=random.randint(12, 640),
        opens_at=time(8) if is_chemist else time(random.choice([9, 10])),
        closes_at=time(22) if is_chemist else time(random.choice([14, 17, 18, 19])),
        open_weekdays=list(range(1, 8 if is_chemist else 7)),
        is_verified=is_verified,
    )


async def seed_providers(session: AsyncSession) -> None:
    random = Random(3)
    session.add_all(
        _build_provider(
            random,
            city=city,
            provider_type=provider_type,
            name=name,
            distance_km=random.triangular(0.5, MAX_DISTANCE_KM, 2),
            is_verified=random.random() < VERIFIED_FRACTION,
        )
        for city in CITIES
        for provider_type in ProviderType
        for name in _generate_names(random, provider_type)
    )
    session.add_all(
        _build_provider(
            random,
            city=CITIES[0],
            provider_type=ProviderType.PHYSIO,
            name=name,
            distance_km=distance_km,
            is_verified=is_verified,
        )
        for name, distance_km, is_verified in BOUNDARY_PHYSIOS
    )
    await session.flush()


async def seed_appointments(session: AsyncSession, *, family: SampleFamily, now: datetime) -> None:
    doctors = await session.scalars(
        select(Provider)
        .where(Provider.is_verified, Provider.type == ProviderType.DOCTOR, Provider.address.endswith("Nashik"))
        .order_by(Provider.specialty, Provider.name)
        .limit(1)
    )
    doctor = doctors.one()
    for state, day_offset in ((AppointmentState.DONE, -40), (AppointmentState.REQUESTED, 3)):
        session.add(
            Appointment(
                user_id=family.user.id,
                member_id=family.parent.id,
                provider_id=doctor.id,
                patient_name=family.parent.name,
                slot_start=list_slot_starts(doctor, now=now + timedelta(days=day_offset))[0],
                state=state,
                created_at=now + timedelta(days=day_offset - 3),
            )
        )
