from kushal.core.errors import RefusalError


class CommunityLocationRequiredError(RefusalError):
    status_code = 409
    error_code = "community_location_required"
    message_template = "Add your city and pincode to your profile first."


class CommunityNotJoinedError(RefusalError):
    status_code = 409
    error_code = "community_not_joined"
    message_template = "Join the community to cheer your neighbours."


class SelfCheerError(RefusalError):
    status_code = 422
    error_code = "self_cheer"
    message_template = "Cheers are for other people. Pick a neighbour to cheer."


class DuplicateCheerError(RefusalError):
    status_code = 409
    error_code = "duplicate_cheer"
    message_template = "You've already cheered them today. You can cheer again tomorrow."


class ChallengeEndedError(RefusalError):
    status_code = 409
    error_code = "challenge_ended"
    message_template = "The last day of this challenge has passed."


class ChallengeStartedError(RefusalError):
    status_code = 409
    error_code = "challenge_started"
    message_template = "A challenge can't be deleted once it has started and someone has joined."
