from uuid import UUID

from celery import shared_task

from blazebook.exports import service


@shared_task
def build_data_export(export_id: str) -> None:
    service.build_export(UUID(export_id))


@shared_task
def expire_data_exports() -> None:
    service.delete_expired_exports()
