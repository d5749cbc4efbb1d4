"""The content of an export's `records.json`."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select

from blazebook.accounts.models import Account, Profile
from blazebook.extensions import db
from blazebook.locations.models import LocationPing
from blazebook.share_links.models import ShareLink
from blazebook.social.models import Block, Follow
from blazebook.sync.entities import ENTITIES, Entity
from blazebook.sync.schemas import create_record_change


def list_entity_records(entity: Entity, account_id: UUID) -> list[dict[str, Any]]:
    """List the entity's records, including deleted ones that can still be restored."""
    model = entity.model
    records = db.session.scalars(select(model).where(model.owner_id == account_id).order_by(model.changed_at))
    return [
        {
            "id": record.id,
            **create_record_change(entity, record).payload.model_dump(mode="json"),
            "updatedAt": record.updated_at,
            "deletedAt": record.deleted_at,
        }
        for record in records
        if not record.is_erased
    ]


def list_rows(statement: Select[*tuple[Any, ...]]) -> list[dict[str, Any]]:
    return [{to_camel(name): value for name, value in row.items()} for row in db.session.execute(statement).mappings()]


def collect_records(account: Account) -> dict[str, object]:
    ping, link = LocationPing, ShareLink
    return {
        "account": {"id": account.id, "email": account.email, "createdAt": account.created_at},
        **{entity.name.value: list_entity_records(entity, account.id) for entity in ENTITIES.values()},
        "locationPing": list_rows(
            select(ping.id, ping.lat, ping.lng, ping.accuracy_m, ping.recorded_at, ping.visibility)
            .where(ping.user_id == account.id)
            .order_by(ping.recorded_at)
        ),
        "follow": list_rows(
            select(Profile.trail_name, Follow.is_tramily, Follow.created_at)
            .join(Profile, Profile.id == Follow.followee_id)
            .where(Follow.follower_id == account.id)
        ),
        "block": list_rows(
            select(Profile.trail_name, Block.created_at)
            .join(Profile, Profile.id == Block.blocked_id)
            .where(Block.blocker_id == account.id)
        ),
        # Without tokens: a copy of the file must not give access to the hiker's future locations.
        "shareLink": list_rows(
            select(link.label, link.includes_journal, link.created_at, link.expires_at, link.revoked_at).where(
                link.owner_id == account.id
            )
        ),
    }
