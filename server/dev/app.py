"""The API with its fakes and the /dev endpoints."""

import re

from apiflask import APIFlask
from flask_cors import CORS

from dev import street_view
from dev.mailer import ConsoleMailer, create_inbox_blueprint
from dev.purchases import FakePurchaseVerifier
from dev.routing import FakeRoutingEngine
from pinfolio.app import create_app
from pinfolio.routing.valhalla import ValhallaEngine
from pinfolio.settings import Settings

LOOPBACK_ORIGIN_PATTERN = re.compile(r"^https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$")


def create_development_app(settings: Settings) -> APIFlask:
    mailer = ConsoleMailer()
    engine = ValhallaEngine(settings.routing_url) if settings.routing_url else FakeRoutingEngine()
    app = create_app(
        settings, mailer=mailer, routing_engine=engine, purchase_verifier=FakePurchaseVerifier()
    )
    # APIFlask leaves plain Flask blueprints out of the OpenAPI document.
    app.register_blueprint(create_inbox_blueprint(mailer))
    app.register_blueprint(street_view.blueprint)
    CORS(app, origins=[LOOPBACK_ORIGIN_PATTERN], expose_headers=["Retry-After"])
    return app
