from flask_openapi3 import OpenAPI

from blazebook.accounts import reset_pages, routes, tasks
from blazebook.accounts.authentication import load_user_from_request
from blazebook.extensions import login_manager
from blazebook.jobs import schedule_hourly


def register_accounts(app: OpenAPI) -> None:
    # Session protection guards cookies, which the server never sets.
    login_manager.session_protection = None
    login_manager.request_loader(load_user_from_request)
    app.register_api(routes.public_blueprint)
    app.register_api(routes.blueprint)
    app.register_blueprint(reset_pages.blueprint)
    schedule_hourly(app, tasks.erase_deleted_accounts, minute=10)
