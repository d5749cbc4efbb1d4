from collections.abc import Callable
from typing import TypeVar, TypeVarTuple

from gevent import get_hub  # type: ignore[import-untyped]  # gevent ships no type information.
from gevent.util import wrap_errors  # type: ignore[import-untyped]  # gevent ships no type information.

Arguments = TypeVarTuple("Arguments")
Result = TypeVar("Result")


def run_in_thread_pool(function: Callable[[*Arguments], Result], *arguments: *Arguments) -> Result:
    """Run CPU-bound `function` on a native thread, so that the gevent worker serves other requests meanwhile.

    `function` runs without the application context.
    """
    # gevent prints the traceback of any exception that leaves a pool thread, including an expected one.
    result: Result | Exception = get_hub().threadpool.apply(wrap_errors(Exception, function), arguments)
    if isinstance(result, Exception):
        raise result
    return result
