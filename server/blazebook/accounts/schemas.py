from datetime import datetime
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from email_validator import validate_email
from pydantic import AfterValidator, Field, StrictBool

from blazebook.accounts.models import DistanceUnit, LocationVisibility, ProfileVisibility
from blazebook.accounts.trail_names import normalize_trail_name
from blazebook.schemas import ApiModel, Sanitized, constrain_text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256
TIME_ZONE_NAMES = frozenset(available_timezones())


def normalize_email(email: str) -> str:
    # Flask-Mail cannot send to an address that needs SMTPUTF8. `test_environment` only admits the domain `.test`.
    validated = validate_email(email, allow_smtputf8=False, check_deliverability=False, test_environment=True)
    return validated.normalized.lower()


def resolve_time_zone(name: str) -> str:
    """The hiker cannot correct a zone that the phone reports and this server lacks, so it must not reject a write."""
    return name if name in TIME_ZONE_NAMES else "UTC"


Email = Annotated[
    str,
    constrain_text(254, trim=True),
    Field(json_schema_extra={"format": "email"}),
    Sanitized,
    AfterValidator(normalize_email),
]
Password = Annotated[str, constrain_text(MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, constrain_text(MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH)]
TrailName = Annotated[str, constrain_text(30, 2, trim=True), Sanitized, AfterValidator(normalize_trail_name)]
TimeZoneName = Annotated[str, Field(min_length=1), AfterValidator(resolve_time_zone)]


class ProfileFields(ApiModel):
    bio: Annotated[str, constrain_text(500, trim=True), Sanitized] | None = None
    status_message: Annotated[str, constrain_text(200, trim=True), Sanitized] | None = None
    avatar_photo_id: UUID | None = None
    distance_unit: DistanceUnit = DistanceUnit.MILES
    time_zone: TimeZoneName = "UTC"


class ProfilePayload(ProfileFields):
    trail_name: str | None = Field(default=None, description="Set by PUT /account/trail-name; ignored in a push.")


class PrivacyPayload(ApiModel):
    profile_visibility: ProfileVisibility
    location_visibility: LocationVisibility
    sharing_enabled: StrictBool


class OwnProfile(ProfileFields):
    id: UUID
    trail_name: str
    updated_at: datetime


class OwnPrivacy(PrivacyPayload):
    updated_at: datetime


class EmailBody(ApiModel):
    email: Email


class SignUpRequest(EmailBody):
    password: NewPassword
    trail_name: TrailName
    time_zone: TimeZoneName = "UTC"
    distance_unit: DistanceUnit = DistanceUnit.MILES


class SignInRequest(EmailBody):
    password: Password


class AuthResponse(ApiModel):
    token: str = Field(description="Any later response may carry a replacement in its Renewed-Token header.")
    email: str
    profile: OwnProfile
    privacy: OwnPrivacy


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class TrailNameChangeRequest(ApiModel):
    trail_name: TrailName
