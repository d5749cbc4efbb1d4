import json
from datetime import date
from decimal import Decimal
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from blazebook.resume.statistics import DailyMiles, HikePlan, LoggedMiles, calculate_hike_statistics

FIXTURE_PATH = Path(__file__).parents[3] / "fixtures" / "statistics.json"
CASES = json.loads(FIXTURE_PATH.read_text())["cases"]


def parse_date(text):
    return text and date.fromisoformat(text)


def parse_miles(number):
    return None if number is None else Decimal(str(number))


def convert_to_json(value):
    match value:
        case DailyMiles():
            return {"date": value.date.isoformat(), "miles": float(value.miles)}
        case list():
            return [convert_to_json(item) for item in value]
        case date():
            return value.isoformat()
        case Decimal():
            return float(value)
    return value


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["description"])
def test_statistics_match_the_shared_case(case):
    hike = case["hike"]
    plan = HikePlan(
        hike["status"], parse_miles(hike["plannedMiles"]), parse_date(hike["startDate"]), parse_date(hike["endDate"])
    )
    logs = [
        LoggedMiles(parse_date(log["date"]), parse_miles(log["miles"]), log["isEstimated"]) for log in case["dayLogs"]
    ]

    statistics = calculate_hike_statistics(plan, logs, parse_date(case["today"]))

    assert {name: convert_to_json(getattr(statistics, to_snake(name))) for name in case["expected"]} == case["expected"]
