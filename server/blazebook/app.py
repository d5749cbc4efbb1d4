from collections.abc import Callable, Mapping
from pathlib import Path
from types import TracebackType
from typing import Any

from flask import request
from flask_mail import Message
from flask_openapi3 import Info, OpenAPI
from werkzeug.middleware.proxy_fix import ProxyFix

from blazebook import health
from blazebook.accounts.registration import register_accounts
from blazebook.blueprints import SECURITY_SCHEME_NAME
from blazebook.config import Settings, build_flask_config
from blazebook.errors import ErrorBody, handle_validation_error, register_error_handlers
from blazebook.exports.registration import register_exports
from blazebook.extensions import compress, db, limiter, login_manager, mail, migrate, socketio
from blazebook.jobs import create_celery_app
from blazebook.locations.registration import register_locations
from blazebook.media import routes as media_routes
from blazebook.notifications.gateway import PushGateway
from blazebook.notifications.registration import register_notifications
from blazebook.pages import routes as page_routes
from blazebook.request import ApiRequest
from blazebook.share_links.registration import register_share_links
from blazebook.social.registration import register_social
from blazebook.sync.registration import register_sync

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class BlazebookApp(OpenAPI):
    request_class = ApiRequest

    def log_exception(self, exc_info: tuple[type, BaseException, TracebackType] | tuple[None, None, None]) -> None:
        # Flask's own message includes the path, which holds the token of a share, reset or download link.
        self.logger.error("Exception in %s [%s]", request.endpoint, request.method, exc_info=exc_info[1])


def create_app(
    settings: Settings,
    *,
    push_gateway: PushGateway | None = None,
    send_mail: Callable[[Message], None] = mail.send,
    socket_options: Mapping[str, Any] | None = None,
) -> OpenAPI:
    """Build the application. `socket_options` override the arguments of `SocketIO.init_app`."""
    app = BlazebookApp(
        "blazebook",
        info=Info(title="Blazebook API", version="1.0.0"),
        security_schemes={SECURITY_SCHEME_NAME: {"type": "http", "scheme": "bearer"}},
        validation_error_model=ErrorBody,
        validation_error_callback=handle_validation_error,
        doc_ui=False,
        static_folder=None,
    )
    app.config.update(build_flask_config(settings))
    app.extensions["celery"] = create_celery_app(app, settings)
    app.extensions["send_mail"] = send_mail

    compress.init_app(app)
    db.init_app(app)
    limiter.init_app(app)
    login_manager.init_app(app)
    mail.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))

    register_error_handlers(app)
    app.register_api(health.blueprint)
    register_accounts(app)
    register_sync(app)
    app.register_api(media_routes.blueprint)
    register_exports(app)
    register_social(app)
    register_locations(app)
    register_share_links(app)
    register_notifications(app, push_gateway)
    app.register_blueprint(page_routes.blueprint)

    default_socket_options = {
        "async_mode": "gevent",
        "message_queue": settings.redis_url,
        "channel": f"{settings.redis_key_prefix}:sockets",
        "transports": ["websocket"],
        # Sockets authenticate with a bearer token and never a cookie, so the origin grants nothing.
        "cors_allowed_origins": "*",
    }
    socketio.init_app(app, **{**default_socket_options, **(socket_options or {})})

    proxy_count = settings.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]  # Flask's documented way to add middleware.
    return app
