from flask_openapi3 import OpenAPI

from blazebook.jobs import schedule_hourly
from blazebook.sync import routes, tasks


def register_sync(app: OpenAPI) -> None:
    app.register_api(routes.blueprint)
    schedule_hourly(app, tasks.expire_recently_deleted, minute=25)
