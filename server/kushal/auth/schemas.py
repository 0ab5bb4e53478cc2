from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from kushal.core.phone import MobilePhone
from kushal.core.schemas import ApiModel, NormalizedDigits


class CodeRequest(ApiModel):
    phone: MobilePhone


class CodeResponse(ApiModel):
    phone: str
    resend_delay_seconds: int


class VerifyRequest(ApiModel):
    phone: MobilePhone
    code: Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), NormalizedDigits]


class TokenResponse(ApiModel):
    token: str
    user_id: UUID
