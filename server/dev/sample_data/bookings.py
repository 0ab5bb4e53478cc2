"""The sample family's bookings and reports, and other customers' bookings for each staff queue."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.documents import build_document
from dev.sample_data.family import SampleFamily
from kushal.auth.models import User
from kushal.bookings.creation import create_booking
from kushal.bookings.fulfillment import assign_collector, attach_report, mark_sample_collected
from kushal.bookings.models import Booking, BookingState
from kushal.bookings.schemas import BookingInput
from kushal.bookings.service import cancel_booking_as_user
from kushal.bookings.states import transition_booking
from kushal.catalog.models import Package
from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.settings import Settings
from kushal.core.sms_outbox import QueuedSms
from kushal.files.service import upload_prescription
from kushal.members.models import Address, Member, Relation, Sex
from kushal.payments.models import Payment, Refund
from kushal.payments.provider import PaymentState

REPORT_ROWS = {
    "Diabetes Care": [
        ("Fasting Blood Sugar", "118", "mg/dL"),
        ("HbA1c", "6.6", "%"),
        ("Average Blood Glucose", "143", "mg/dL"),
        ("Serum Creatinine", "1.0", "mg/dL"),
        ("Total Cholesterol", "184", "mg/dL"),
        ("Triglycerides", "141", "mg/dL"),
    ],
    "Vitamin D and B12": [("Vitamin D (25-OH)", "31", "ng/mL"), ("Vitamin B12", "412", "pg/mL")],
}

CUSTOMERS = [
    ("Imran Shaikh", Sex.MALE, "22 Salisbury Park", "411037"),
    ("Lakshmi Iyer", Sex.FEMALE, "5 Sindh Society, Aundh", "411007"),
    ("Gurpreet Kaur", Sex.FEMALE, "301 Lake View, Viman Nagar", "411014"),
    ("Joseph Fernandes", Sex.MALE, "9 Convent Street, Camp", "411001"),
    ("Sunita Yadav", Sex.FEMALE, "48 Tilak Road", "411030"),
    ("Arjun Banerjee", Sex.MALE, "12 Model Colony", "411016"),
]


class Patient(NamedTuple):
    member: Member
    address: Address


async def _create_customers(session: AsyncSession, *, created_at: datetime) -> list[Patient]:
    patients = []
    for index, (name, sex, line, pincode) in enumerate(CUSTOMERS):
        user = User(phone=f"+91987651100{index}", city="Pune", pincode=pincode, created_at=created_at)
        session.add(user)
        await session.flush()
        owner = {"user_id": user.id, "created_at": created_at}
        member = Member(name=name, dob=date(1958 + 6 * index, 5, 17), sex=sex, relation=Relation.SELF, **owner)
        address = Address(label="Home", line=line, pincode=pincode, contact_phone=user.phone, **owner)
        session.add_all([member, address])
        patients.append(Patient(member, address))
    await session.flush()
    return patients


async def _create_booking(
    session: AsyncSession, patient: Patient, *, booked_at: datetime, **tests: UUID | list[UUID] | list[str]
) -> Booking:
    """Book `tests`, given as BookingInput fields, for 7 am two days after `booked_at`."""
    slot_start = combine_ist(get_ist_date(booked_at) + timedelta(days=2), time(7))
    booking_input = BookingInput(
        member_id=patient.member.id, address_id=patient.address.id, slot_start=slot_start, **tests
    )
    return await create_booking(
        session, user_id=patient.member.user_id, booking_input=booking_input, idempotency_key=None, now=booked_at
    )


async def _create_paid_booking(
    session: AsyncSession, patient: Patient, package_name: str, *, booked_at: datetime
) -> Booking:
    package_id = (await session.scalars(select(Package.id).where(Package.name == package_name))).one()
    booking = await _create_booking(session, patient, booked_at=booked_at, package_ids=[package_id])
    session.add(
        Payment(
            booking_id=booking.id,
            user_id=booking.user_id,
            amount_paise=booking.amount_paise,
            state=PaymentState.CAPTURED,
            order_id=uuid4().hex,
            checkout_url="",
            attempt_number=1,
            created_at=booked_at,
            next_verification_at=booked_at,
        )
    )
    await transition_booking(session, booking=booking, target_state=BookingState.CONFIRMED, now=booked_at)
    return booking


async def _assign_collector(session: AsyncSession, booking: Booking) -> None:
    assigned_at = booking.created_at + timedelta(minutes=26)
    await assign_collector(session, booking=booking, name="Ravi Pawar", phone="+919876511100", now=assigned_at)


async def _create_collected_booking(
    session: AsyncSession, patient: Patient, package_name: str, *, booked_at: datetime
) -> Booking:
    booking = await _create_paid_booking(session, patient, package_name, booked_at=booked_at)
    await _assign_collector(session, booking)
    await mark_sample_collected(session, booking=booking, now=booking.slot_start + timedelta(minutes=20))
    return booking


async def _seed_family_bookings(
    session: AsyncSession, *, settings: Settings, family: SampleFamily, now: datetime
) -> None:
    account_holder = Patient(family.self_member, family.home_address)
    parent = Patient(family.parent, family.parent_address)
    for patient, package_name, days_ago in [
        (parent, "Diabetes Care", 105),
        (account_holder, "Vitamin D and B12", 48),
        (parent, "Diabetes Care", 14),
    ]:
        booked_at = now - timedelta(days=days_ago)
        booking = await _create_collected_booking(session, patient, package_name, booked_at=booked_at)
        subtitle = f"{booking.patient_name}, booking {booking.code}"
        report = build_document(title=package_name, subtitle=subtitle, rows=REPORT_ROWS[package_name])
        reported_at = booking.slot_start + timedelta(hours=11)
        await attach_report(session, settings=settings, booking=booking, content=report, now=reported_at)

    cancelled_booking = await _create_paid_booking(session, parent, "Diabetes Care", booked_at=now - timedelta(days=20))
    await cancel_booking_as_user(session, booking=cancelled_booking, now=now - timedelta(days=19))
    upcoming_booking = await _create_paid_booking(
        session, account_holder, "Full Body Checkup", booked_at=now - timedelta(days=1)
    )
    await _assign_collector(session, upcoming_booking)


async def _seed_queues(session: AsyncSession, *, settings: Settings, now: datetime) -> None:
    patients = await _create_customers(session, created_at=now - timedelta(days=30))
    an_hour_ago = now - timedelta(hours=1)

    patient = patients.pop()
    advised_tests = [["Complete Blood Count"], ["Lipid Profile", "Fasting"], ["Serum Uric Acid"]]
    content = build_document(title="Prescription", subtitle=patient.member.name, rows=advised_tests)
    prescription = await upload_prescription(
        session, settings=settings, user_id=patient.member.user_id, content=content, now=an_hour_ago
    )
    await _create_booking(session, patient, booked_at=an_hour_ago, prescription_file_id=prescription.id)
    await _create_booking(
        session, patients.pop(), booked_at=an_hour_ago, custom_tests=["Serum copper", "Ceruloplasmin"]
    )
    await _create_paid_booking(session, patients.pop(), "Full Body Checkup", booked_at=an_hour_ago)
    await _create_collected_booking(session, patients.pop(), "Vitamin D and B12", booked_at=now - timedelta(days=3))
    await _create_collected_booking(session, patients.pop(), "Diabetes Care", booked_at=now - timedelta(days=4))

    refunded_booking = await _create_paid_booking(session, patients.pop(), "Diabetes Care", booked_at=an_hour_ago)
    await cancel_booking_as_user(session, booking=refunded_booking, now=now)
    # The job would otherwise empty the refund queue a minute after the server starts.
    await session.execute(
        update(Refund).where(Refund.initiated_at == now).values(next_attempt_at=now + timedelta(days=2))
    )


async def seed_bookings(session: AsyncSession, *, settings: Settings, family: SampleFamily, now: datetime) -> None:
    await _seed_family_bookings(session, settings=settings, family=family, now=now)
    await _seed_queues(session, settings=settings, now=now)
    # These notices belong to the past, so they must not arrive at start-up.
    await session.execute(delete(QueuedSms))
