from celery import shared_task

from blazebook.sync.erasure import erase_due_records


@shared_task
def expire_recently_deleted() -> None:
    erase_due_records()
