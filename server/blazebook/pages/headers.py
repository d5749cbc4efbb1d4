"""Security and privacy headers of HTML pages and of the photos that they embed."""

from flask import Response, request

from blazebook.pages.errors import PAGE_PATH_PREFIXES

CONTENT_SECURITY_POLICY = "; ".join(
    [
        "default-src 'none'",
        "style-src 'self'",
        "script-src 'self'",
        "font-src 'self'",
        "img-src 'self'",
        "connect-src 'self'",
        "form-action 'self'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
    ]
)

# Public profiles are also `noindex`: a search engine's copy would outlive a switch to private.
PAGE_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


def add_page_headers(response: Response) -> Response:
    if response.mimetype == "text/html" or request.path.startswith(PAGE_PATH_PREFIXES):
        response.headers.update(PAGE_HEADERS)
    return response
