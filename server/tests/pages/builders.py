from uuid import uuid4

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.locations.models import LocationPing
from blazebook.share_links.models import ShareLink


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def create_ping(account, **columns):
    defaults = {"lat": 36.6, "lng": -81.8, "accuracy_m": 5, "visibility": "tramily", "recorded_at": get_current_time()}
    return save_row(LocationPing(user_id=account.id, **defaults | columns))


def create_share_link(account, **columns):
    return save_row(ShareLink(owner_id=account.id, **{"token": uuid4().hex, "label": "Family"} | columns))
