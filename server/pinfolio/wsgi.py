"""The production entry point of gunicorn, Celery and the flask command."""

from pinfolio.app import create_app
from pinfolio.auth.mailer import SmtpMailer
from pinfolio.logs import configure_logging
from pinfolio.routing.valhalla import ValhallaEngine
from pinfolio.settings import load_settings

configure_logging()
settings = load_settings()
app = create_app(
    settings,
    mailer=SmtpMailer(),
    routing_engine=ValhallaEngine(settings.routing_url) if settings.routing_url else None,
    # Without a store's verifier, every purchase is refused. See docs/server.md.
    purchase_verifier=None,
)
celery_app = app.extensions["celery"]
