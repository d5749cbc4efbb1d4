from threading import Event

import gevent
import pytest

from blazebook.thread_pool import run_in_thread_pool
from dev.processes import TIMEOUT_SECONDS


def test_other_greenlets_run_during_the_call():
    event = Event()
    gevent.spawn(event.set)

    assert run_in_thread_pool(event.wait, TIMEOUT_SECONDS)


def test_exception_reaches_the_caller_without_being_printed(capfd):
    with pytest.raises(ValueError, match="invalid literal"):
        run_in_thread_pool(int, "text")

    assert capfd.readouterr().err == ""
