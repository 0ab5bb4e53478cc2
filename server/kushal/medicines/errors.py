from kushal.core.errors import RefusalError


class MedicineLimitError(RefusalError):
    status_code = 409
    error_code = "medicine_limit_reached"
    message_template = "An account can have up to {limit} medicines. Delete a past one to add another."


class DuplicateDoseTimeError(RefusalError):
    status_code = 422
    error_code = "duplicate_dose_time"
    message_template = "Two doses of this medicine are at the same time. Change or remove one."


class MixedDoseUnitsError(RefusalError):
    status_code = 422
    error_code = "mixed_dose_units"
    message_template = "Use the same unit for every dose of this medicine."


class DoseNotScheduledError(RefusalError):
    status_code = 422
    error_code = "dose_not_scheduled"
    message_template = "This medicine has no dose at that time."


class DoseOutsideLogWindowError(RefusalError):
    status_code = 422
    error_code = "dose_outside_log_window"
    message_template = "Only doses of today and the last {days} days can be changed."
