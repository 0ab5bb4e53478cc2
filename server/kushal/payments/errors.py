from kushal.core.errors import RefusalError


class ProcessorUnavailableError(RefusalError):
    status_code = 503
    error_code = "processor_unavailable"
    message_template = "We couldn't reach the bank. Please try again; you won't be charged twice."
