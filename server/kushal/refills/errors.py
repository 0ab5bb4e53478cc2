from kushal.core.errors import RefusalError


class PharmacyRequiredError(RefusalError):
    status_code = 422
    error_code = "pharmacy_required"
    message_template = "Choose a pharmacy for this refill."


class InvalidRefillTransitionError(RefusalError):
    status_code = 409
    error_code = "invalid_refill_transition"
    message_template = "This refill order has changed. Please check its latest status."


class RefillUnitChangedError(RefusalError):
    status_code = 409
    error_code = "refill_unit_changed"
    message_template = "This medicine is now counted in another unit. Cancel the order and edit the stock instead."
