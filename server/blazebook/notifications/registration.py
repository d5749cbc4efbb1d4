from flask_openapi3 import OpenAPI

from blazebook.notifications.gateway import PushGateway


def register_notifications(app: OpenAPI, push_gateway: PushGateway | None) -> None:
    """Attach this package's routes, socket handlers and signal receivers to `app`."""
    app.extensions["push_gateway"] = push_gateway
