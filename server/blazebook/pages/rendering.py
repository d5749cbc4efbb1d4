"""Gathers the data of each page, within the viewer's `Access`, and renders it."""

from dataclasses import replace
from datetime import date, datetime, time

from flask import render_template

from blazebook.accounts.models import Account
from blazebook.logbook.models import HikeStatus
from blazebook.pages.chart import build_chart
from blazebook.pages.days import build_days, list_months
from blazebook.pages.hiker import build_hiker
from blazebook.pages.location import build_location
from blazebook.pages.progress import build_progress, find_active_hike, select_shared_hike
from blazebook.resume.queries import MILESTONE_THRESHOLDS, get_resume, list_hikes, list_sections
from blazebook.share_links.models import ShareLink
from blazebook.visibility import RECENT_PERIOD, Access

RECENT_DAY_COUNT = 7
ONGOING_CHART_DAY_COUNT = 28
FINISHED_CHART_DAY_COUNT = 240


def render_profile(account: Account, access: Access) -> str:
    hiker = build_hiker(account, access)
    now = hiker.format.now
    resume = get_resume(account.id)
    active_hike = find_active_hike(resume.hikes)
    progress = build_progress(active_hike, now.date()) if active_hike else None
    # The map follows the active hike; earlier hikes would stretch it across continents.
    first_date = progress.statistics.first_date if progress else None
    route_start = datetime.combine(first_date, time.min, now.tzinfo) if first_date else now - RECENT_PERIOD
    route_access = replace(access, pings_since=max(route_start, access.pings_since or route_start))
    return render_template(
        "pages/profile.html",
        account_id=account.id,
        hiker=hiker,
        resume=resume,
        thresholds=MILESTONE_THRESHOLDS,
        progress=progress,
        location=build_location(route_access, hiker.format),
    )


def render_share_overview(link: ShareLink, access: Access) -> str:
    hiker = build_hiker(link.owner, access)
    context = {"token": link.token, "hiker": hiker, "location": build_location(access, hiker.format)}
    hike = select_shared_hike(list_hikes(link.owner_id), hiker.format.today)
    if hike is None:
        return render_template("pages/share.html", **context)
    progress = build_progress(hike, hiker.format.today)
    chart_day_count = FINISHED_CHART_DAY_COUNT if hike.status == HikeStatus.COMPLETED else ONGOING_CHART_DAY_COUNT
    return render_template(
        "pages/share.html",
        **context,
        progress=progress,
        chart=build_chart(progress.statistics.daily_miles, chart_day_count, hiker.format),
        days=build_days(progress, progress.days[::-1][:RECENT_DAY_COUNT], access),
        has_journal=access.can_view_journal,
        months=list_months(progress),
        sections=list_sections(hike.id),
    )


def render_share_month(link: ShareLink, access: Access, month: date) -> str | None:
    """Render the days of the month that starts on `month`, or return None if it has no log."""
    hiker = build_hiker(link.owner, access)
    hike = select_shared_hike(list_hikes(link.owner_id), hiker.format.today)
    if hike is None:
        return None
    progress = build_progress(hike, hiker.format.today)
    month_days = [day for day in progress.days if day.date.replace(day=1) == month]
    if not month_days:
        return None
    return render_template(
        "pages/share_month.html",
        token=link.token,
        hiker=hiker,
        hike=hike,
        days=build_days(progress, month_days, access),
        months=list_months(progress),
        has_journal=access.can_view_journal,
        current_month=month,
    )
