from flask_openapi3 import OpenAPI

from blazebook.social.routes import blueprint


def register_social(app: OpenAPI) -> None:
    app.register_api(blueprint)
