"""The main demo account: 38 days into the Appalachian Trail."""

from datetime import date, timedelta
from decimal import Decimal
from io import BytesIO
from itertools import pairwise
from uuid import UUID, uuid4

from blazebook.accounts.models import Account, LocationVisibility, ProfileVisibility
from blazebook.accounts.service import create_account
from blazebook.clock import get_current_time
from blazebook.extensions import db
from blazebook.logbook.models import Hike, HikeDirection, HikeStatus, Photo, TrailGhost
from blazebook.media.service import store_photo
from blazebook.share_links.models import ShareLink
from blazebook.sync.changes import EntityName, write_changes
from dev.demo import landscapes, trail
from dev.demo.logbook import LogbookWriter

MOSS_EMAIL = "moss@example.com"
SHARE_LINK_TOKEN = "DemoLinkForMomAndDad000000000000"
LATEST_PING_AGE = timedelta(hours=3)

SECTION_MILES = {
    "Georgia": "78.5",
    "North Carolina and Tennessee": "390.5",
    "Virginia": "551",
    "West Virginia": "5",
    "Maryland": "47",
    "Pennsylvania": "226",
    "New Jersey": "69",
    "New York": "95",
    "Connecticut": "56",
    "Massachusetts": "82",
    "Vermont": "154",
    "New Hampshire": "158",
    "Maine": "285.9",
}

# Day index -> camp name and notes.
LONG_TRAIL_NOTES = {
    0: ("Congdon Shelter", "They said there would be mud. I did not understand."),
    15: ("Montclair Glen Lodge", "Camel's Hump in the clear, with the whole of Lake Champlain behind it."),
    22: ("Journey's End", "Canada! Sat by the border post and wished it went further."),
}
JOHN_MUIR_TRAIL_NOTES = {
    0: ("Sunrise Creek", "Out of Yosemite Valley with a bear can that weighs more than my tent."),
    9: ("Evolution Lake", "The peaks went pink, then the lake did. Forgot to eat dinner."),
    16: ("Whitney Portal", "Summit at sunrise, pancake at noon. Already reading about the Appalachian Trail."),
}

# Name, note and photo palette.
TRAIL_GHOSTS = [
    ("Captain", "Always two days ahead. Draws a small boat in every shelter register. Never seen.", "mist"),
    ("The Clementine Lady", "Left a crate of clementines at Stecoah Gap, and no name.", "golden"),
    ("Night Owl", "A headlamp that passes camp around two every morning, humming.", "night"),
]


def create_moss(password_hash: str) -> Account:
    account = create_account(MOSS_EMAIL, password_hash, "Moss", trail.TIME_ZONE)
    with write_changes(account.id) as changes:
        account.profile.bio = "Slow uphill, fast to town."
        account.profile.status_message = "Made it to Virginia! Patchy signal in the Highlands, so don't worry."
        account.privacy.profile_visibility = ProfileVisibility.PUBLIC
        account.privacy.sharing_enabled = True
        account.last_heard_at = get_current_time() - LATEST_PING_AGE
        writer = LogbookWriter(changes)
        _add_other_hikes(writer)
        palettes_by_photo_id = _add_active_hike(writer) | _add_trail_ghosts(writer)
        _add_share_links(account.id)
    for index, (photo_id, palette_name) in enumerate(palettes_by_photo_id.items()):
        file = BytesIO()
        landscapes.draw_landscape(palette_name, seed=index).save(file, "JPEG", quality=90)
        file.seek(0)
        store_photo(account.id, photo_id, file)
    return account


def _add_other_hikes(writer: LogbookWriter) -> None:
    year = writer.today.year
    for name, direction, start_date, miles, day_count, notes in (
        ("Long Trail", HikeDirection.NOBO, date(year - 3, 9, 3), 272, 23, LONG_TRAIL_NOTES),
        ("John Muir Trail", HikeDirection.SOBO, date(year - 2, 8, 6), 211, 17, JOHN_MUIR_TRAIL_NOTES),
    ):
        day_logs = writer.add_completed_hike(name, direction, start_date, Decimal(miles), day_count)
        for day_index, camp_name_and_notes in notes.items():
            day_logs[day_index].camp_name, day_logs[day_index].notes = camp_name_and_notes
    planned_hike = Hike(
        name="Colorado Trail",
        trail_name="Colorado Trail",
        direction=HikeDirection.SOBO,
        status=HikeStatus.PLANNED,
        planned_miles=Decimal(486),
        start_date=date(year + 1, 7, 8),
    )
    writer.add_record(EntityName.HIKE, planned_hike)


def _add_active_hike(writer: LogbookWriter) -> dict[UUID, str]:
    """Return the palette of each photo record."""
    mile_markers = [Decimal(0), *(day.end_mile for day in trail.JOURNAL)]
    daily_miles = [end_mile - start_mile for start_mile, end_mile in pairwise(mile_markers)]
    day_logs = writer.add_active_hike("Georgia to Maine", trail.TRAIL_NAME, trail.TRAIL_MILES, daily_miles)
    writer.add_sections(day_logs, SECTION_MILES)
    trail.add_pings(writer.owner_id, daily_miles, LATEST_PING_AGE, LocationVisibility.TRAMILY)
    palettes_by_photo_id = {}
    for day_log, day in zip(day_logs, trail.JOURNAL, strict=True):
        day_log.camp_name, day_log.notes = day.camp_name, day.notes
        for sort_index, palette_name in enumerate(day.photos):
            photo = Photo(
                day_log_id=day_log.id, sort_index=sort_index, width=landscapes.WIDTH, height=landscapes.HEIGHT
            )
            writer.add_record(EntityName.PHOTO, photo)
            palettes_by_photo_id[photo.id] = palette_name
    return palettes_by_photo_id


def _add_trail_ghosts(writer: LogbookWriter) -> dict[UUID, str]:
    """Return the palette of each photo record."""
    palettes_by_photo_id = {}
    for name, note, palette_name in TRAIL_GHOSTS:
        ghost = TrailGhost(name=name, note=note, photo_id=uuid4())
        writer.add_record(EntityName.TRAIL_GHOST, ghost)
        photo = Photo(id=ghost.photo_id, ghost_id=ghost.id, width=landscapes.WIDTH, height=landscapes.HEIGHT)
        writer.add_record(EntityName.PHOTO, photo)
        palettes_by_photo_id[photo.id] = palette_name
    return palettes_by_photo_id


def _add_share_links(owner_id: UUID) -> None:
    now = get_current_time()
    family_link = ShareLink(owner_id=owner_id, token=SHARE_LINK_TOKEN, label="Mom and Dad", includes_journal=True)
    family_link.created_at, family_link.last_opened_at = now - timedelta(days=40), now - timedelta(hours=2)
    office_link = ShareLink(
        owner_id=owner_id, token=uuid4().hex, label="The office", created_at=now - timedelta(days=41)
    )
    db.session.add_all([family_link, office_link])
