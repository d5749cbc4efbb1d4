from collections.abc import Callable
from threading import Thread


def run_in_background(action: Callable[[], object]) -> None:
    """Run `action` without waiting for it, so that a slow or unreachable Redis never delays a response.

    Under gunicorn's gevent worker the thread is a greenlet.
    """
    Thread(target=action, daemon=True).start()
