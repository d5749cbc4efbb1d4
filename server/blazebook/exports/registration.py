from flask_openapi3 import OpenAPI

from blazebook.exports import routes, tasks
from blazebook.jobs import schedule_hourly


def register_exports(app: OpenAPI) -> None:
    app.register_api(routes.blueprint)
    app.register_blueprint(routes.download_blueprint)
    schedule_hourly(app, tasks.expire_data_exports, minute=40)
