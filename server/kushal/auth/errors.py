from kushal.core.errors import RefusalError


class ResendTooSoonError(RefusalError):
    status_code = 429
    error_code = "resend_too_soon"
    message_template = "We just sent you a code. You can ask for another in {seconds} seconds."


class CodeIncorrectError(RefusalError):
    status_code = 401
    error_code = "code_incorrect"
    message_template = "That code isn't right. Check the SMS and try again."


class CodeExpiredError(RefusalError):
    status_code = 401
    error_code = "code_expired"
    message_template = "That code no longer works. Ask for a new one."


class TokenExpiredError(RefusalError):
    status_code = 401
    error_code = "token_expired"
    message_template = "It has been a while. Please sign in again."


class TokenInvalidError(RefusalError):
    status_code = 401
    error_code = "token_invalid"
    message_template = "Please sign in to continue."


class TokenRevokedError(RefusalError):
    status_code = 401
    error_code = "token_revoked"
    message_template = "You were signed out. Please sign in again."
