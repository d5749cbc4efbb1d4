from flask_openapi3 import OpenAPI

from blazebook.share_links.routes import blueprint


def register_share_links(app: OpenAPI) -> None:
    app.register_api(blueprint)
