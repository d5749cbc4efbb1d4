"""Error responses for browsers. API clients receive JSON instead."""

from flask import Response, make_response, render_template, request

PAGE_PATH_PREFIXES = ("/u/", "/s/", "/avatars/")


def is_page_request() -> bool:
    """Return whether the current request addresses a web page or prefers HTML to JSON."""
    accepted = request.accept_mimetypes
    return request.path.startswith(PAGE_PATH_PREFIXES) or accepted["text/html"] > accepted["application/json"]


def render_error_page(status_code: int) -> Response:
    """Render the page for `status_code`. Its body depends on nothing else, so it reveals nothing about the path."""
    return make_response(render_template("pages/error.html", status_code=status_code), status_code)
