from flask import Blueprint, Response, make_response, render_template, send_file

from blazebook.accounts.authentication import get_current_account
from blazebook.accounts.rate_limits import get_account_key
from blazebook.blueprints import create_api_blueprint
from blazebook.errors import QueueUnavailableError
from blazebook.exports import service, tasks
from blazebook.exports.models import DataExport, ExportStatus
from blazebook.exports.schemas import DataExportState
from blazebook.extensions import limiter
from blazebook.jobs import enqueue_task
from blazebook.schemas import create_json_response

blueprint = create_api_blueprint("exports", __name__)
download_blueprint = Blueprint("downloads", __name__, template_folder="templates")


def describe_export(export: DataExport | None) -> DataExportState:
    if export is None or export.is_expired:
        return DataExportState(status="none")
    if export.status != ExportStatus.READY:
        return DataExportState(status=export.status)
    url = service.get_download_url(export)
    return DataExportState(status=export.status, url=url, expires_at=export.expires_at, size_bytes=export.size_bytes)


@blueprint.post("/account/export", responses={202: DataExportState})
@limiter.limit("10 per hour", key_func=get_account_key)
def request_data_export() -> Response:
    """Start building a ZIP file of the account's records and photos."""
    export = service.prepare_export(get_current_account().id)
    if not enqueue_task(tasks.build_data_export, str(export.id)):
        service.mark_export_failed(export)
        raise QueueUnavailableError
    return create_json_response(describe_export(export), 202)


@blueprint.get("/account/export", responses={200: DataExportState})
def get_data_export() -> Response:
    """Report the state of the latest export."""
    return create_json_response(describe_export(service.find_account_export(get_current_account().id)))


@download_blueprint.get("/downloads/<token>")
def download_data_export(token: str) -> Response:
    export = service.find_downloadable_export(token)
    if export is None:
        return make_response(render_template("exports/link_expired.html"), 410)
    file_name = f"blazebook-{export.requested_at.date()}.zip"
    response = send_file(service.get_archive_path(export), as_attachment=True, download_name=file_name)
    response.cache_control.no_store = True
    return response
