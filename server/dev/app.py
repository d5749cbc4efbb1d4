from flask import Response, request
from flask_cors import CORS
from flask_openapi3 import OpenAPI

from blazebook.accounts.authentication import RENEWED_TOKEN_HEADER
from blazebook.app import create_app
from blazebook.extensions import mail
from dev.console_mail import print_mail
from dev.push_gateway import ConsolePushGateway
from dev.settings import DevSettings


def answer_preflight() -> Response | None:
    """Answer before authentication, since a browser's preflight request carries no token."""
    return Response(status=204) if request.method == "OPTIONS" else None


def create_dev_app(settings: DevSettings) -> OpenAPI:
    app = create_app(
        settings, push_gateway=ConsolePushGateway(), send_mail=mail.send if settings.mail_server else print_mail
    )
    # The browser preview runs on another origin.
    CORS(app, expose_headers=[RENEWED_TOKEN_HEADER], max_age=3600)
    app.before_request(answer_preflight)
    return app
