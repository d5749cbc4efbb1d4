"""The hikers around Moss. Together they cover each relationship and privacy setting."""

from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal

from blazebook.accounts.models import Account, LocationVisibility, ProfileVisibility
from blazebook.accounts.service import create_account
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import HikeDirection
from blazebook.social.models import Follow
from blazebook.sync.changes import write_changes
from dev.demo import trail
from dev.demo.logbook import LogbookWriter, spread_miles


@dataclass(frozen=True)
class DemoHiker:
    email: str
    trail_name: str
    bio: str
    day_count: int
    total_miles: str
    today_miles: str
    # None when sharing is off.
    latest_ping_age: timedelta | None = None
    is_public: bool = False
    is_tramily: bool = False
    is_followed: bool = True
    follows_moss: bool = True
    has_completed_hike: bool = False


DEMO_HIKERS = [
    DemoHiker(
        "sparrow@example.com",
        "Sparrow",
        "Up before the birds, to hear them start.",
        day_count=38,
        total_miles="488.7",
        today_miles="18.1",
        latest_ping_age=timedelta(minutes=25),
        is_tramily=True,
    ),
    DemoHiker(
        "twospoons@example.com",
        "Two Spoons",
        "You only have to lose one once.",
        day_count=36,
        total_miles="452.4",
        today_miles="12.6",
        latest_ping_age=timedelta(hours=3, minutes=20),
        is_public=True,
        is_tramily=True,
    ),
    DemoHiker(
        "juniper@example.com",
        "Juniper",
        "Botanist. Will stop for every fern.",
        day_count=41,
        total_miles="420",
        today_miles="0",
        latest_ping_age=timedelta(hours=26),
        is_tramily=True,
    ),
    DemoHiker(
        "biscuit@example.com",
        "Biscuit",
        "Second long trail. Ranking every breakfast from here to Maine.",
        day_count=19,
        total_miles="371.3",
        today_miles="26.4",
        latest_ping_age=timedelta(hours=50),
        is_public=True,
        has_completed_hike=True,
    ),
    DemoHiker(
        "halfpint@example.com",
        "Half Pint",
        "Short legs, long days.",
        day_count=24,
        total_miles="301.3",
        today_miles="15.4",
        follows_moss=False,
    ),
    DemoHiker(
        "senorfrio@example.com",
        "Señor Frío",
        "Wears the puffy jacket in July.",
        day_count=22,
        total_miles="256.7",
        today_miles="15.2",
        latest_ping_age=timedelta(hours=5),
        is_public=True,
        is_followed=False,
    ),
]


def create_community(moss: Account, password_hash: str) -> None:
    accounts = {hiker: _create_hiker(hiker, password_hash) for hiker in DEMO_HIKERS}
    for hiker, account in accounts.items():
        if hiker.is_followed:
            db.session.add(Follow(follower_id=moss.id, followee_id=account.id, is_tramily=hiker.is_tramily))
        if hiker.follows_moss:
            db.session.add(Follow(follower_id=account.id, followee_id=moss.id, is_tramily=hiker.is_tramily))
        db.session.add_all(
            Follow(follower_id=account.id, followee_id=other_account.id, is_tramily=True)
            for other, other_account in accounts.items()
            if hiker.is_tramily and other.is_tramily and other != hiker
        )
    db.session.commit()


def _create_hiker(hiker: DemoHiker, password_hash: str) -> Account:
    account = create_account(hiker.email, password_hash, hiker.trail_name, trail.TIME_ZONE)
    today_miles = Decimal(hiker.today_miles)
    daily_miles = [*spread_miles(Decimal(hiker.total_miles) - today_miles, hiker.day_count - 1), today_miles]
    with write_changes(account.id) as changes:
        account.profile.bio = hiker.bio
        if hiker.is_public:
            account.privacy.profile_visibility = ProfileVisibility.PUBLIC
            account.privacy.location_visibility = LocationVisibility.BROAD
        writer = LogbookWriter(changes)
        if hiker.has_completed_hike:
            start_date = date(writer.today.year - 2, 4, 2)
            writer.add_completed_hike("Pacific Crest Trail", HikeDirection.NOBO, start_date, Decimal("2652.6"), 180)
        writer.add_active_hike("Springer to Katahdin", trail.TRAIL_NAME, trail.TRAIL_MILES, daily_miles)
        if hiker.latest_ping_age:
            account.privacy.sharing_enabled = True
            account.last_heard_at = get_current_time() - hiker.latest_ping_age
            located_days = daily_miles[: len(daily_miles) - hiker.latest_ping_age.days]
            trail.add_pings(account.id, located_days, hiker.latest_ping_age, account.privacy.location_visibility)
    return account
