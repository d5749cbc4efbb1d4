from flask_openapi3 import OpenAPI


def register_social(app: OpenAPI) -> None:
    """Attach this package's routes and signal receivers to `app`."""
