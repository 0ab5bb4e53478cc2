from kushal.core.errors import RefusalError


class FileTypeUnsupportedError(RefusalError):
    status_code = 415
    error_code = "file_type_unsupported"
    message_template = "That file isn't a JPEG, PNG or PDF. Please choose another."


class FileTooLargeError(RefusalError):
    status_code = 413
    error_code = "file_too_large"
    message_template = "That file is over {megabytes} MB. Please choose a smaller one."


class PrescriptionNotFoundError(RefusalError):
    status_code = 404
    error_code = "prescription_not_found"
    message_template = "We no longer have that prescription. Remove it and add it again."


class FileStorageUnavailableError(RefusalError):
    status_code = 503
    error_code = "file_storage_unavailable"
    message_template = "We can't save or open files right now. Please try again in a moment."
