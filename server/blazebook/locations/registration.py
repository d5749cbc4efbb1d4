from flask_openapi3 import OpenAPI

from blazebook.locations.routes import blueprint
from blazebook.locations.service import narrow_stored_pings
from blazebook.sync.signals import privacy_changed


def register_locations(app: OpenAPI) -> None:
    app.register_api(blueprint)
    privacy_changed.connect(narrow_stored_pings)
