"""Each builder commits a valid row. Keyword arguments override its columns."""

from datetime import date
from decimal import Decimal
from io import BytesIO
from uuid import uuid4

from flask import current_app
from PIL import Image
from werkzeug.security import generate_password_hash

from blazebook.accounts import service as account_service
from blazebook.accounts.authentication import start_auth_session
from blazebook.accounts.models import Account, Privacy
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import DayLog, Hike, Milestone, Photo, Section, TrailGhost
from blazebook.media.service import store_photo
from blazebook.sync.changes import allocate_change_time

PASSWORD = "correct horse battery"
# One iteration keeps account creation fast.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


def create_account(trail_name=None, email=None, **columns):
    """`columns` may name any column of the account's `Profile` or `Privacy`."""
    suffix = uuid4().hex[:8]
    account = account_service.create_account(
        email or f"hiker-{suffix}@example.com", PASSWORD_HASH, trail_name or f"Hiker {suffix}"
    )
    for name, value in columns.items():
        setattr(account.privacy if hasattr(Privacy, name) else account.profile, name, value)
    db.session.commit()
    db.session.expire_all()
    return account


def create_client(account, token=None):
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token or start_auth_session(account)}"
    return client


def create_record(model, owner_id, **columns):
    record = model(owner_id=owner_id, changed_at=allocate_change_time(db.session.get(Account, owner_id)), **columns)
    db.session.add(record)
    db.session.commit()
    db.session.expire(record)
    return record


def create_hike(account, **columns):
    defaults = {"name": "AT 2026", "trail_name": "Appalachian Trail", "direction": "NOBO", "status": "active"}
    return create_record(Hike, account.id, **defaults | columns)


def create_section(hike, **columns):
    defaults = {"hike_id": hike.id, "name": "Georgia", "miles": Decimal("78.5")}
    return create_record(Section, hike.owner_id, **defaults | columns)


def create_day_log(hike, **columns):
    defaults = {"hike_id": hike.id, "date": date(2026, 4, 1), "miles": Decimal("14.2")}
    return create_record(DayLog, hike.owner_id, **defaults | columns)


def create_milestone(account, **columns):
    defaults = {"kind": "miles_100", "achieved_at": get_current_time()}
    return create_record(Milestone, account.id, **defaults | columns)


def create_trail_ghost(account, **columns):
    return create_record(TrailGhost, account.id, **{"name": "Nimblewill"} | columns)


def create_photo(account, **columns):
    """Create a photo record whose file is not uploaded."""
    return create_record(Photo, account.id, **{"width": 64, "height": 48} | columns)


def create_image(size=(64, 48), image_format="JPEG", **save_options):
    output = BytesIO()
    Image.new("RGB", size, "seagreen").save(output, image_format, **save_options)
    return output.getvalue()


def create_uploaded_photo(account, **columns):
    photo = create_photo(account, **columns | {"deleted_at": None})
    store_photo(account.id, photo.id, BytesIO(create_image()))
    photo.deleted_at = columns.get("deleted_at")
    db.session.commit()
    return photo
