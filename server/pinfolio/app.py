"""The application factory."""

from typing import Any

from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from pinfolio.auth import views as auth_views
from pinfolio.auth.mailer import Mailer, init_mailer
from pinfolio.backups import views as backup_views
from pinfolio.body_limits import init_body_limits
from pinfolio.database import init_database
from pinfolio.entitlements import commands as entitlement_commands
from pinfolio.entitlements import views as entitlement_views
from pinfolio.entitlements.service import init_entitlements
from pinfolio.entitlements.verifier import PurchaseVerifier
from pinfolio.error_handlers import init_error_handlers
from pinfolio.events.publisher import init_publisher
from pinfolio.events.sockets import init_sockets
from pinfolio.health import views as health_views
from pinfolio.openapi import init_openapi
from pinfolio.rate_limits import init_rate_limits
from pinfolio.routing import views as routing_views
from pinfolio.routing.engine import RoutingEngine
from pinfolio.routing.service import init_routing
from pinfolio.settings import Settings
from pinfolio.storage.service import init_storage
from pinfolio.task_queue import init_task_queue
from pinfolio.url_converters import Sha256Converter


def create_app(
    settings: Settings,
    *,
    mailer: Mailer,
    routing_engine: RoutingEngine | None,
    purchase_verifier: PurchaseVerifier | None,
) -> APIFlask:
    app = APIFlask("pinfolio", title="Pinfolio API", version="1.0.0", docs_path=None)
    app.config.update({name.upper(): value for name, value in settings})
    app.url_map.converters["sha256"] = Sha256Converter
    app.after_request(_disable_caching)
    _trust_proxies(app, settings.trusted_proxy_count)

    init_body_limits(app)
    init_database(app, settings)
    init_rate_limits(app, settings)
    init_task_queue(app, settings)
    init_storage(app, settings)
    init_publisher(app, settings)
    init_sockets(app, settings)
    init_error_handlers(app)
    init_openapi(app)
    init_mailer(app, mailer)
    init_routing(app, routing_engine)
    init_entitlements(app, purchase_verifier)

    app.register_blueprint(auth_views.blueprint)
    app.register_blueprint(backup_views.blueprint)
    app.register_blueprint(entitlement_views.blueprint)
    app.register_blueprint(health_views.blueprint)
    app.register_blueprint(routing_views.blueprint)
    app.cli.add_command(entitlement_commands.command_group)
    return app


def _trust_proxies(app: Any, proxy_count: int) -> None:
    # app is Any because Flask installs middleware by assigning to a method, which mypy rejects.
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)


def _disable_caching(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    return response
