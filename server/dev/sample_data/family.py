from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.logins import FAMILY_PHONE
from kushal.auth.models import User
from kushal.members.models import Address, Member, Relation, Sex


@dataclass(frozen=True)
class SampleFamily:
    user: User
    self_member: Member
    parent: Member
    child: Member
    home_address: Address
    parent_address: Address


async def seed_family(session: AsyncSession, *, now: datetime) -> SampleFamily:
    user = User(phone=FAMILY_PHONE, city="Pune", pincode="411038", created_at=now - timedelta(days=120))
    session.add(user)
    await session.flush()

    family = SampleFamily(
        user=user,
        self_member=Member(name="Asha Kulkarni", dob=date(1984, 3, 14), sex=Sex.FEMALE, relation=Relation.SELF),
        parent=Member(name="Madhav Deshpande", dob=date(1954, 8, 2), sex=Sex.MALE, relation=Relation.PARENT),
        child=Member(name="Mira Kulkarni", dob=date(2018, 11, 23), sex=Sex.FEMALE, relation=Relation.CHILD),
        home_address=Address(label="Home", line="14 Mayur Colony, Kothrud", pincode="411038", contact_phone=user.phone),
        parent_address=Address(
            label="Papa's flat",
            line="B-6 Godavari Apartments, College Road",
            pincode="422005",
            contact_phone=user.phone,
        ),
    )
    records: list[Member | Address] = [
        family.self_member,
        family.parent,
        family.child,
        family.home_address,
        family.parent_address,
    ]
    for index, record in enumerate(records):
        record.user_id = user.id
        record.created_at = user.created_at + timedelta(minutes=index)
    session.add_all(records)
    await session.flush()
    return family
