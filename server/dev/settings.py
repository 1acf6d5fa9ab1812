"""Development defaults for the server's settings."""

from pinfolio.settings import RateLimit, Settings


class DevelopmentSettings(Settings):
    """Environment variables override these defaults."""

    database_url: str = "postgresql://127.0.0.1:5432/pinfolio_dev"
    redis_url: str = "redis://127.0.0.1:6379/0"
    secret_key: str = "development-only-secret-key"
    email_hash_key: str = "development-only-email-hash-key"
    trusted_proxy_count: int = 0

    # Every browser and end-to-end test shares the loopback address.
    code_request_limit_per_address: RateLimit = "10000 per minute"
    code_verify_limit_per_address: RateLimit = "10000 per minute"
    route_limit_per_address: RateLimit = "10000 per minute"

    # Required by Settings, but unused by ConsoleMailer.
    mail_server: str = "127.0.0.1"
    mail_default_sender: str = "pinfolio@example.org"
