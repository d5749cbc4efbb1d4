from flask_openapi3 import APIBlueprint
from pydantic.alias_generators import to_camel

from blazebook.accounts.authentication import require_authentication
from blazebook.errors import ErrorBody

SECURITY_SCHEME_NAME = "bearerToken"


def get_operation_id(*, name: str, **_route: str) -> str:
    return to_camel(name)


def create_api_blueprint(name: str, import_name: str, *, is_public: bool = False) -> APIBlueprint:
    """Create a blueprint of JSON routes. Unless `is_public`, it checks the bearer token before it reads any input."""
    blueprint = APIBlueprint(
        name,
        import_name,
        abp_security=None if is_public else [{SECURITY_SCHEME_NAME: []}],
        abp_responses={422: ErrorBody, "default": ErrorBody},
        operation_id_callback=get_operation_id,
    )
    if not is_public:
        blueprint.before_request(require_authentication)
    return blueprint
