from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints

from kushal.core.schemas import Name, NormalizedText

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 200


class StaffAccountInput(BaseModel):
    email: Annotated[
        str, StringConstraints(to_lower=True, max_length=254, pattern=r"^[^@\s]+@[^@\s]+$"), NormalizedText
    ]
    name: Name
    password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, repr=False)


class Credentials(BaseModel):
    email: Annotated[str, StringConstraints(to_lower=True, max_length=254), NormalizedText]
    password: str = Field(max_length=MAX_PASSWORD_LENGTH, repr=False)
