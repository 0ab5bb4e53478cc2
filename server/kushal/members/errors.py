from kushal.core.errors import RefusalError


class MemberLimitError(RefusalError):
    status_code = 409
    error_code = "member_limit_reached"
    message_template = "An account can have up to {limit} people, including you."


class AddressLimitError(RefusalError):
    status_code = 409
    error_code = "address_limit_reached"
    message_template = "You can save up to {limit} addresses. Delete one to add another."


class SelfMemberRequiredError(RefusalError):
    status_code = 409
    error_code = "self_member_required"
    message_template = "Your account always has exactly one profile for you."


class FutureBirthDateError(RefusalError):
    status_code = 422
    error_code = "future_birth_date"
    message_template = "The date of birth can't be in the future."
