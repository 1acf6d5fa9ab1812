"""The development entry point of gunicorn, Celery and the flask command."""

from dev.app import create_development_app
from dev.settings import DevelopmentSettings
from pinfolio.logs import configure_logging

configure_logging()
app = create_development_app(DevelopmentSettings())
celery_app = app.extensions["celery"]
