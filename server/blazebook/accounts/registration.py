from flask_openapi3 import OpenAPI

from blazebook.accounts.authentication import load_user_from_request
from blazebook.extensions import login_manager


def register_accounts(app: OpenAPI) -> None:
    # Session protection guards cookies, which the API never sets.
    login_manager.session_protection = None
    login_manager.request_loader(load_user_from_request)
