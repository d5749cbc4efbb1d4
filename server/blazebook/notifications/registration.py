from flask_openapi3 import OpenAPI

from blazebook.accounts.signals import account_deleted
from blazebook.notifications import announcements
from blazebook.notifications.gateway import PushGateway
from blazebook.notifications.push import enqueue_hike_completed_messages
from blazebook.notifications.routes import blueprint
from blazebook.sync.signals import privacy_changed, records_committed


def register_notifications(app: OpenAPI, push_gateway: PushGateway | None) -> None:
    app.extensions["push_gateway"] = push_gateway
    app.register_api(blueprint)
    privacy_changed.connect(announcements.store_previous_privacy)
    records_committed.connect(announcements.announce_record_changes)
    records_committed.connect(enqueue_hike_completed_messages)
    account_deleted.connect(announcements.announce_account_deletion)
