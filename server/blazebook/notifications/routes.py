from typing import Annotated

from flask import Response

from blazebook.accounts.authentication import get_current_account
from blazebook.blueprints import create_api_blueprint
from blazebook.notifications.push import get_push_gateway
from blazebook.schemas import ApiModel, Sanitized, constrain_text, create_empty_response

blueprint = create_api_blueprint("notifications", __name__)


class PushDeviceRequest(ApiModel):
    token: Annotated[str, constrain_text(4096, 1), Sanitized]


@blueprint.post("/push-devices", responses={204: None})
def register_push_device(body: PushDeviceRequest) -> Response:
    """Pass a device's push token to the push gateway, if the server has one."""
    if gateway := get_push_gateway():
        gateway.register(get_current_account().id, body.token)
    return create_empty_response()
