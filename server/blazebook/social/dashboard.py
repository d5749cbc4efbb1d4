from uuid import UUID

from blazebook.clock import EPOCH
from blazebook.locations.queries import list_latest_pings
from blazebook.social.activity import get_active_hikes, get_today_miles
from blazebook.social.hikers import list_visible_hikers
from blazebook.social.relationships import HikerGroup, select_group_member_ids
from blazebook.social.schemas import Dashboard, DashboardHiker


def build_dashboard(viewer_id: UUID) -> Dashboard:
    """List tramily first, and within each part the most recently located hikers first."""
    members = list_visible_hikers(viewer_id, select_group_member_ids(viewer_id, HikerGroup.FOLLOWING))
    hikers = [hiker for hiker in members if not hiker.relationship.is_me]
    today_miles = get_today_miles(hikers)
    active_hikes = get_active_hikes(hikers)
    latest_pings = {ping.user_id: ping for ping in list_latest_pings([hiker.access for hiker in hikers])}
    rows = [
        DashboardHiker(
            **relationship._asdict(),
            is_progress_visible=access.can_view_progress,
            today_miles=today_miles.get(relationship.user_id),
            active_hike=active_hikes.get(relationship.user_id),
            latest_ping=latest_pings.get(relationship.user_id),
        )
        for relationship, access in hikers
    ]
    rows.sort(key=lambda row: (row.is_tramily, row.latest_ping.recorded_at if row.latest_ping else EPOCH), reverse=True)
    return Dashboard(hikers=rows)
