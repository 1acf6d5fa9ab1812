import pytest

from dev.production_server import build_environment
from dev.settings import DevelopmentSettings
from pinfolio.settings import SettingsError, load_settings


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch):
    for name, value in build_environment(DevelopmentSettings()).items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "SECRET_KEY",
        "EMAIL_HASH_KEY",
        "TRUSTED_PROXY_COUNT",
        "MAIL_SERVER",
        "MAIL_DEFAULT_SENDER",
    ],
)
def test_error_names_missing_variable(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SettingsError, match=f"{name}: Field required"):
        load_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "sqlite:///pinfolio.db"),
        ("REDIS_URL", "memory://"),
        ("SECRET_KEY", DevelopmentSettings.model_fields["secret_key"].default),
        ("EMAIL_HASH_KEY", DevelopmentSettings.model_fields["email_hash_key"].default),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("ROUTING_URL", "127.0.0.1:8002"),
        ("STORAGE_URL", "backups"),
        ("STORAGE_URL", "file://relative/backups"),
        ("STORAGE_URL", "s3://"),
        ("BACKUP_QUOTA_BYTES", "0"),
        ("ROUTE_LIMIT_PER_ADDRESS", "60"),
        ("MAIL_SERVER", ""),
    ],
)
def test_error_names_invalid_variable(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SettingsError, match=name):
        load_settings()


def test_smtp_uses_starttls_by_default(monkeypatch):
    monkeypatch.delenv("MAIL_USE_TLS")

    assert load_settings().mail_use_tls is True
