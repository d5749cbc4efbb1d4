from uuid import UUID

from blazebook.accounts.models import Profile
from blazebook.extensions import db
from blazebook.resume.queries import get_resume
from blazebook.social.activity import get_today_miles
from blazebook.social.hikers import VisibleHiker, get_visible_hiker
from blazebook.social.schemas import HikerProfile, HikerProgress


def build_hiker_profile(viewer_id: UUID, account_id: UUID) -> HikerProfile:
    hiker = get_visible_hiker(viewer_id, account_id)
    progress = _build_progress(hiker) if hiker.access.can_view_progress else None
    return HikerProfile(**hiker.relationship._asdict(), progress=progress)


def _build_progress(hiker: VisibleHiker) -> HikerProgress:
    profile = db.session.get_one(Profile, hiker.access.owner_id)
    return HikerProgress(
        bio=profile.bio,
        status_message=profile.status_message,
        today_miles=get_today_miles([hiker]).get(profile.id),
        resume=get_resume(profile.id),
    )
