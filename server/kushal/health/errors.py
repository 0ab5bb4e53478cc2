from kushal.core.errors import RefusalError


class SampleBatchTooLargeError(RefusalError):
    status_code = 413
    error_code = "sample_batch_too_large"
    message_template = "Send up to {limit} readings at a time."


class SyncRequiresSelfError(RefusalError):
    status_code = 409
    error_code = "sync_requires_self"
    message_template = "Only your own readings sync from this phone. Add your family's by hand."


class ReadingOutOfRangeError(RefusalError):
    status_code = 422
    error_code = "reading_out_of_range"
    message_template = "Enter a number from {min} to {max} {unit}."


class ReadingUnitError(RefusalError):
    status_code = 422
    error_code = "reading_unit_unsupported"
    message_template = "Enter this reading in {unit}."


class FutureReadingError(RefusalError):
    status_code = 422
    error_code = "future_reading"
    message_template = "The time of a reading can't be in the future."


class PressurePairError(RefusalError):
    status_code = 422
    error_code = "pressure_pair_invalid"
    message_template = "Enter both numbers, from {min} to {max}, with the larger one as systolic."
