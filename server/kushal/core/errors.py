from typing import ClassVar


class RefusalError(Exception):
    """A request that the server declines. Raising it rolls the request's transaction back.

    Each direct subclass adds its `error_code` to the OpenAPI enum. `message_template` is shown to the user after
    formatting with `params`.
    """

    status_code: ClassVar[int]
    error_code: ClassVar[str]
    message_template: ClassVar[str]

    def __init__(self, **params: str | int) -> None:
        self.params = params
        self.message = self.message_template.format(**params)
        super().__init__(self.error_code)


class NotFoundError(RefusalError):
    status_code = 404
    error_code = "not_found"
    message_template = "We couldn't find that. It may have been removed."


class InvalidInputError(RefusalError):
    status_code = 422
    error_code = "invalid_input"
    message_template = "Please check the {field}. {reason}."


class MalformedRequestError(RefusalError):
    status_code = 400
    error_code = "malformed_request"
    message_template = "We couldn't read that request. Please update the app and try again."


class RequestTooLargeError(RefusalError):
    status_code = 413
    error_code = "request_too_large"
    message_template = "That is too large to send."


class RateLimitExceededError(RefusalError):
    status_code = 429
    error_code = "rate_limit_exceeded"
    message_template = "Too many tries. Please try again in {minutes} min."


class ServiceUnavailableError(RefusalError):
    status_code = 503
    error_code = "service_unavailable"
    message_template = "Kushal is having trouble right now. Please try again in a moment."
