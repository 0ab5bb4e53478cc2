from kushal.core.errors import RefusalError


class PharmacyUnavailableError(RefusalError):
    status_code = 409
    error_code = "pharmacy_unavailable"
    message_template = "That chemist is no longer listed. Please pick another."
