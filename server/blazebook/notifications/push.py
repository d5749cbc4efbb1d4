"""Push messages. Each task checks the relationship when it runs, so a queued message never outlives it."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from celery import Task, shared_task
from flask import current_app

from blazebook.extensions import db
from blazebook.jobs import enqueue_task
from blazebook.logbook.models import Hike, HikeStatus
from blazebook.notifications import background
from blazebook.notifications.gateway import PushGateway
from blazebook.social.models import Follow
from blazebook.social.relationships import find_relationship, list_relationships, select_followee_ids


def get_push_gateway() -> PushGateway | None:
    gateway: PushGateway | None = current_app.extensions["push_gateway"]
    return gateway


def enqueue_follow_message(follower_id: UUID, followee_id: UUID) -> None:
    _enqueue_push_task(send_follow_message, follower_id, followee_id)


def enqueue_hike_completed_messages(
    _owner_id: UUID, *, completed_hike_ids: Sequence[UUID], **_arguments: object
) -> None:
    for hike_id in completed_hike_ids:
        _enqueue_push_task(send_hike_completed_messages, hike_id)


@shared_task
def send_follow_message(follower_id: UUID, followee_id: UUID) -> None:
    follower = find_relationship(followee_id, follower_id)
    if follower and follower.marked_me_tramily:
        _send_message(followee_id, "You're tramily", f"{follower.trail_name} added you to their tramily.")
    elif follower and follower.follows_me:
        _send_message(followee_id, "New follower", f"{follower.trail_name} started following you.")


@shared_task
def send_hike_completed_messages(hike_id: UUID) -> None:
    hike = db.session.get(Hike, hike_id)
    if hike is None or hike.deleted_at or hike.status != HikeStatus.COMPLETED:
        return
    owner = find_relationship(hike.owner_id, hike.owner_id)
    if owner is None:
        return
    for member in list_relationships(owner.user_id, select_followee_ids(owner.user_id).where(Follow.is_tramily)):
        _send_message(member.user_id, "Hike completed", f"{owner.trail_name} finished {hike.name}!")


def _enqueue_push_task(task: "Task[..., Any]", *arguments: UUID) -> None:
    if get_push_gateway():
        background.run_in_background(lambda: enqueue_task(task, *arguments))


def _send_message(account_id: UUID, title: str, body: str) -> None:
    if gateway := get_push_gateway():
        gateway.send(account_id, title, body)
