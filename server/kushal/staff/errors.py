class StaffActionError(Exception):
    """A refusal that only staff can meet, so it has no code in the API. Raising it rolls the transaction back.

    `message` is shown under the form field `field_name`, or at the top of the page without one.
    """

    def __init__(self, message: str, *, field_name: str | None = None) -> None:
        self.message = message
        self.field_name = field_name
        super().__init__(message)
