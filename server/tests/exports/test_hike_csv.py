import csv
from datetime import date
from decimal import Decimal
from io import StringIO

import pytest

from blazebook.exports.hike_csv import encode_hike_csv
from blazebook.logbook.models import DayLog


def build_day_log(**columns):
    return DayLog(**{"date": date(2026, 4, 1), "miles": Decimal("20.00"), "notes": ""} | columns)


def export_row(**columns):
    (row,) = csv.DictReader(StringIO(encode_hike_csv([build_day_log(**columns)]).decode("utf-8-sig"), newline=""))
    return row


def test_file_has_the_format_of_the_phone_export():
    day_log = build_day_log(start_mile=Decimal("0.00"), end_mile=Decimal("11.40"), camp_name="Gooch", is_estimated=True)

    assert encode_hike_csv([day_log]).decode() == (
        "\ufeffDate,Start mile,End mile,Miles,Camp,Notes,Direction,Estimated\r\n2026-04-01,0,11.4,20,Gooch,,,yes\r\n"
    )


def test_descending_markers_are_in_walking_order():
    row = export_row(start_mile=Decimal(100), end_mile=Decimal(120), is_descending=True)

    assert (row["Start mile"], row["End mile"], row["Direction"]) == ("120", "100", "descending")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-5 degrees", "@home", "\tx", "'=1"])
def test_text_that_starts_like_a_formula_gets_an_apostrophe(text):
    row = export_row(notes=text, camp_name=text)

    assert row["Notes"] == row["Camp"] == f"'{text}"


@pytest.mark.parametrize("notes", ["'Twas cold", 'Rain, "again"\nand wind'])
def test_other_text_is_unchanged(notes):
    assert export_row(notes=notes)["Notes"] == notes
