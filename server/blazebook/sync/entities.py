"""The table of synced entities, which drives push, pull, erasure and export."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import cached_property

from blazebook.accounts.models import Privacy, Profile
from blazebook.accounts.schemas import PrivacyPayload, ProfilePayload
from blazebook.logbook import models, schemas
from blazebook.schemas import ApiModel
from blazebook.sync.changes import EntityName
from blazebook.sync.record import SyncedRecord


@dataclass(frozen=True, eq=False)
class Entity:
    name: EntityName
    model: type[SyncedRecord]
    payload_schema: type[ApiModel]
    # Field -> the entity that it references, which must exist in the same account.
    parents: Mapping[str, EntityName] = field(default_factory=dict)
    # Fields that a push cannot set.
    server_fields: frozenset[str] = frozenset()
    # Field -> the value that replaces it once a deleted record can no longer be restored.
    erased_values: Mapping[str, object] = field(default_factory=dict)
    # The record's id is the account's id, and it cannot be deleted.
    is_singleton: bool = False
    # Two accounts may use the same id.
    has_id_per_owner: bool = False

    @cached_property
    def field_names(self) -> tuple[str, ...]:
        return tuple(self.payload_schema.model_fields)

    @cached_property
    def writable_field_names(self) -> tuple[str, ...]:
        return tuple(name for name in self.field_names if name not in self.server_fields)


# Each entity follows its parents.
ENTITIES = {
    entity.name: entity
    for entity in (
        Entity(EntityName.PRIVACY, Privacy, PrivacyPayload, is_singleton=True),
        Entity(EntityName.PROFILE, Profile, ProfilePayload, is_singleton=True, server_fields=frozenset({"trail_name"})),
        Entity(EntityName.HIKE, models.Hike, schemas.HikePayload),
        Entity(EntityName.SECTION, models.Section, schemas.SectionPayload, parents={"hike_id": EntityName.HIKE}),
        Entity(
            EntityName.DAY_LOG,
            models.DayLog,
            schemas.DayLogPayload,
            parents={"hike_id": EntityName.HIKE},
            erased_values={"notes": "", "camp_name": None},
        ),
        Entity(
            EntityName.CONFLICT_COPY,
            models.ConflictCopy,
            schemas.ConflictCopyPayload,
            parents={"day_log_id": EntityName.DAY_LOG},
            erased_values={"notes": ""},
        ),
        Entity(EntityName.TRAIL_GHOST, models.TrailGhost, schemas.TrailGhostPayload, erased_values={"note": None}),
        Entity(
            EntityName.PHOTO,
            models.Photo,
            schemas.PhotoPayload,
            parents={"day_log_id": EntityName.DAY_LOG, "ghost_id": EntityName.TRAIL_GHOST},
            server_fields=frozenset({"remote_key"}),
            erased_values={"remote_key": None},
        ),
        Entity(
            EntityName.MILESTONE,
            models.Milestone,
            schemas.MilestonePayload,
            parents={"hike_id": EntityName.HIKE, "section_id": EntityName.SECTION},
            has_id_per_owner=True,
        ),
    )
}
