import gzip
import zlib
from io import BytesIO
from typing import Any

from flask import Request
from werkzeug.exceptions import BadRequest, RequestEntityTooLarge, UnsupportedMediaType


def decompress_gzip(data: bytes, max_size: int) -> bytes:
    """Decompress `data`, stopping as soon as the output exceeds `max_size` bytes."""
    try:
        output = gzip.GzipFile(fileobj=BytesIO(data)).read(max_size + 1)
    except (gzip.BadGzipFile, EOFError, zlib.error) as error:
        raise BadRequest("body: must be valid gzip data, as Content-Encoding declares") from error
    if len(output) > max_size:
        raise RequestEntityTooLarge
    return output


class ApiRequest(Request):
    """Accepts gzip-compressed JSON. `max_content_length` applies before and after decompression."""

    def get_json(self, force: bool = False, silent: bool = False, cache: bool = True) -> Any:
        """Raise a 4xx error for an unreadable body even if `silent`, which flask-openapi3 always passes."""
        if not self.is_json:
            raise UnsupportedMediaType("Content-Type must be application/json")
        if self.content_encoding not in (None, "identity", "gzip"):
            raise UnsupportedMediaType("Content-Encoding must be gzip or absent")
        data = self.get_data(cache=cache)
        if self.content_encoding == "gzip":
            data = decompress_gzip(data, self.max_content_length or 0)
        try:
            return self.json_module.loads(data)
        except (ValueError, RecursionError) as error:
            raise BadRequest("body: must be valid JSON") from error
