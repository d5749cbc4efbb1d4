from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

from bs4 import BeautifulSoup

from tests.builders import create_day_log

NOW = datetime(2026, 4, 21, 18, tzinfo=UTC)
TODAY = date(2026, 4, 21)


def parse_page(response):
    return BeautifulSoup(response.text, "html.parser")


def get_text(response, selector="body"):
    """Return the text of the first element that matches `selector`, with all whitespace collapsed."""
    return " ".join(parse_page(response).select_one(selector).get_text(" ").split())


def create_daily_logs(hike, daily_miles, **columns):
    """Create one log for each of `daily_miles`, the last one dated `TODAY`."""
    for index, miles in enumerate(daily_miles):
        day = TODAY - timedelta(days=len(daily_miles) - 1 - index)
        create_day_log(hike, date=day, miles=Decimal(str(miles)), **columns)
