from typing import Literal

from pydantic import Field

from kushal.core.events import PushMessage
from kushal.core.schemas import ApiModel


class PushRegistration(ApiModel):
    """The client's first frame. It carries the token, which would be logged if it were in the URL."""

    token: str = Field(max_length=1000)


class ResyncMessage(ApiModel):
    """Sent whenever delivery starts or resumes, because any record may have changed unannounced."""

    topic: Literal["all"]


RESYNC_MESSAGE = ResyncMessage(topic="all")

ServerMessage = PushMessage | ResyncMessage
