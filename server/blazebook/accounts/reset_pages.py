from flask import Blueprint, render_template, request

from blazebook.accounts.password_reset import lock_account_for_reset, reset_password
from blazebook.accounts.rate_limits import ADDRESS_LIMIT
from blazebook.accounts.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from blazebook.extensions import limiter

blueprint = Blueprint("password_reset", __name__, template_folder="templates")


@blueprint.route("/reset-password/<token>", methods=["GET", "POST"])
@limiter.limit(ADDRESS_LIMIT)
def handle_reset_form(token: str) -> tuple[str, int]:
    """Only a POST consumes `token`, because mail scanners open links."""
    password = request.form.get("password", "")
    account = lock_account_for_reset(token)
    if account is None:
        return render_template("accounts/reset_expired.html"), 410

    is_submitted = request.method == "POST"
    if is_submitted and MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        reset_password(account, password)
        return render_template("accounts/reset_done.html"), 200

    page = render_template(
        "accounts/reset_form.html",
        email=account.email,
        min_length=MIN_PASSWORD_LENGTH,
        max_length=MAX_PASSWORD_LENGTH,
        has_error=is_submitted,
    )
    return page, 422 if is_submitted else 200
