"""What many hikers are doing today. Each function runs one SQL statement and omits hidden progress."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Date, Uuid, and_, any_, bindparam, func, literal, select

from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import DayLog, Hike, HikeStatus
from blazebook.social.hikers import VisibleHiker
from blazebook.social.schemas import ActiveHike

_today = (
    func.unnest(bindparam("owner_ids", type_=ARRAY(Uuid)), bindparam("dates", type_=ARRAY(Date)))
    .table_valued("owner_id", "date")
    .render_derived()
)

# Built once, since building it takes longer than running it.
_TODAY_MILES_STATEMENT = (
    select(DayLog.owner_id, func.sum(DayLog.miles))
    .join(_today, and_(DayLog.owner_id == _today.c.owner_id, DayLog.date == _today.c.date))
    .join(Hike, Hike.id == DayLog.hike_id)
    .where(DayLog.deleted_at.is_(None), Hike.deleted_at.is_(None))
    .group_by(DayLog.owner_id)
)


def get_today_miles(hikers: Sequence[VisibleHiker]) -> dict[UUID, Decimal]:
    """Sum the day logs of each hiker's current date, in that hiker's time zone."""
    now = get_current_time()
    relationships = [hiker.relationship for hiker in hikers if hiker.access.can_view_progress]
    owner_ids = [relationship.user_id for relationship in relationships]
    dates = [now.astimezone(ZoneInfo(relationship.time_zone)).date() for relationship in relationships]
    return dict(db.session.execute(_TODAY_MILES_STATEMENT, {"owner_ids": owner_ids, "dates": dates}).all())


def get_active_hikes(hikers: Sequence[VisibleHiker]) -> dict[UUID, ActiveHike]:
    owner_ids = [hiker.access.owner_id for hiker in hikers if hiker.access.can_view_progress]
    rows = db.session.execute(
        select(Hike.owner_id, Hike.name, Hike.trail_name).where(
            Hike.owner_id == any_(literal(owner_ids, ARRAY(Uuid))),
            Hike.status == HikeStatus.ACTIVE,
            Hike.deleted_at.is_(None),
        )
    )
    return {owner_id: ActiveHike(name=name, trail_name=trail_name) for owner_id, name, trail_name in rows}
