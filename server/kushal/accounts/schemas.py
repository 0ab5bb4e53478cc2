from datetime import date, datetime
from uuid import UUID

from kushal.core.schemas import ApiModel, Name, Pincode
from kushal.members.models import Sex
from kushal.members.schemas import PersonInput


class ProfileInput(PersonInput):
    city: Name
    pincode: Pincode


class ProfileResponse(ApiModel):
    member_id: UUID
    name: str
    dob: date
    sex: Sex
    city: str
    pincode: str


class AccountResponse(ApiModel):
    id: UUID
    phone: str
    created_at: datetime
    profile: ProfileResponse | None
