from kushal.core.errors import RefusalError


class PincodeNotServedError(RefusalError):
    status_code = 422
    error_code = "pincode_not_served"
    message_template = "Home collection not available here yet"


class SlotInvalidError(RefusalError):
    status_code = 422
    error_code = "slot_invalid"
    message_template = "Pick a slot between 6 am and 12 pm in the next {days} days."


class SlotBelowMinLeadTimeError(RefusalError):
    status_code = 422
    error_code = "slot_below_min_lead_time"
    message_template = "Pick a slot at least {hours} hours from now"


class SlotAtCapacityError(RefusalError):
    status_code = 409
    error_code = "slot_at_capacity"
    message_template = "That slot has just filled up. Please pick another."


class BookingEmptyError(RefusalError):
    status_code = 422
    error_code = "booking_empty"
    message_template = "Add a test or a prescription to book."


class PackageUnavailableError(RefusalError):
    status_code = 409
    error_code = "package_unavailable"
    message_template = "One of these tests is no longer offered. Remove it to continue."


class UnpaidBookingLimitError(RefusalError):
    status_code = 409
    error_code = "unpaid_booking_limit_reached"
    message_template = "You have {limit} unpaid bookings. Pay for or cancel one first."


class BookingAlreadyCreatedError(RefusalError):
    status_code = 409
    error_code = "booking_already_created"
    message_template = "Your first try went through, so we kept that booking."


class InvalidBookingTransitionError(RefusalError):
    status_code = 409
    error_code = "invalid_booking_transition"
    message_template = "This booking has moved on, so that can't be done now."


class PaymentWindowExpiredError(RefusalError):
    status_code = 409
    error_code = "payment_window_expired"
    message_template = "The time to pay has run out. Please book again."


class NewSlotRequiredError(RefusalError):
    status_code = 409
    error_code = "new_slot_required"
    message_template = "Your slot is now too close. Pick a new one before paying."


class RescheduleWindowClosedError(RefusalError):
    status_code = 409
    error_code = "reschedule_window_closed"
    message_template = "A booking can be moved until {hours} hours before its slot."
