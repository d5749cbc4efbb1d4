from flask import Blueprint

from blazebook.pages.headers import add_page_headers

blueprint = Blueprint("pages", __name__, template_folder="templates", static_folder="static")
blueprint.after_app_request(add_page_headers)
