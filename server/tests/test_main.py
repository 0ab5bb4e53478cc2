import pytest
from pydantic import ValidationError

from kushal.main import create_production_app

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql:///unused",
    "SECRET_KEY": "0123456789abcdef0123456789abcdef",
    "SMTP_HOST": "localhost",
    "SMTP_SENDER": "kushal@localhost",
    "SMS_GATEWAY_DOMAIN": "sms.localhost",
    "PAYMENT_PROVIDER": "unittest.mock:Mock",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_production_app_refuses_to_start_without_a_required_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        create_production_app()


def test_production_app_refuses_a_short_secret_key(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "secret")

    with pytest.raises(ValidationError, match="secret_key"):
        create_production_app()


def test_production_app_uses_starttls_by_default():
    assert create_production_app().state.runtime.settings.smtp_security == "starttls"
