import hmac

from kushal.core.settings import Settings


def compute_keyed_digest(settings: Settings, *parts: str) -> str:
    """Return an HMAC of `parts` under SECRET_KEY, so that a database copy alone cannot be used to guess them."""
    return hmac.new(settings.secret_key.get_secret_value().encode(), "\n".join(parts).encode(), "sha256").hexdigest()
