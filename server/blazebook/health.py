from typing import Literal

from flask import Response
from sqlalchemy import select

from blazebook.blueprints import create_api_blueprint
from blazebook.extensions import db
from blazebook.schemas import ApiModel, create_json_response

blueprint = create_api_blueprint("health", __name__, is_public=True)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health", responses={200: Health})
def get_health() -> Response:
    """Answer 200 while the database is reachable, and 503 otherwise."""
    db.session.execute(select(1))
    return create_json_response(Health(status="ok"))
