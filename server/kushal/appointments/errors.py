from kushal.core.errors import RefusalError


class AppointmentSlotInvalidError(RefusalError):
    status_code = 422
    error_code = "appointment_slot_invalid"
    message_template = "That time isn't offered. Please pick another."


class AppointmentSlotTakenError(RefusalError):
    status_code = 409
    error_code = "appointment_slot_taken"
    message_template = "Someone has just taken that time. Please pick another."


class AppointmentLimitError(RefusalError):
    status_code = 409
    error_code = "appointment_limit_reached"
    message_template = "You can have up to {limit} upcoming appointments."


class AppointmentAlreadyCreatedError(RefusalError):
    status_code = 409
    error_code = "appointment_already_created"
    message_template = "Your first try went through, so we kept that appointment."


class InvalidAppointmentTransitionError(RefusalError):
    status_code = 409
    error_code = "invalid_appointment_transition"
    message_template = "This appointment has changed, so that can't be done now."
