"""Celery set-up. Feature packages declare their tasks with `celery.shared_task`."""

import logging
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from kombu.exceptions import OperationalError

from blazebook.config import REDIS_TIMEOUT_SECONDS, Settings

logger = logging.getLogger(__name__)


def create_celery_app(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic in the type stubs only.
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery[Any] = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_publish_retry=False,
        task_ignore_result=True,
        task_acks_late=True,
        beat_schedule={},
        worker_prefetch_multiplier=1,
    )
    celery_app.set_default()
    return celery_app


def enqueue_task(task: "Task[..., Any]", *args: object) -> bool:
    """Queue `task`, and return False instead of raising when the broker is unreachable."""
    try:
        # `argsrepr` keeps the arguments, which may be personal data, out of the worker's log.
        task.signature(args, options={"argsrepr": "(...)"}).apply_async()
    except OperationalError:
        logger.error("Broker unreachable; task %s was not queued", task.name)
        return False
    return True


def schedule_hourly(app: Flask, task: "Task[[], Any]", minute: int) -> None:
    """Run `task` at `minute` past each hour. Unlike an interval, a crontab is unaffected by scheduler restarts."""
    app.extensions["celery"].conf.beat_schedule[task.name] = {"task": task.name, "schedule": crontab(minute=minute)}
