from datetime import UTC, datetime, timedelta


class AdjustableClock:
    """A clock that can be set to any instant and runs on from there."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_now(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)
