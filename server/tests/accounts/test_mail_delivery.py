"""Password reset through Redis, a Celery worker process and an SMTP server."""

import re
from email import message_from_bytes, policy
from queue import Queue

import pytest
from aiosmtpd.controller import Controller

from dev.processes import TIMEOUT_SECONDS, build_environment, reserve_port, run_worker


class Mailbox:
    def __init__(self):
        self.messages = Queue()
        self.failure_replies = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if self.failure_replies:
            return self.failure_replies.pop()
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    def wait_for_message(self):
        return self.messages.get(timeout=TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "worker.log"


@pytest.fixture(scope="module")
def mailbox(app, settings, log_path):
    with reserve_port() as (_, port):
        controller = Controller(Mailbox(), hostname="127.0.0.1", port=port, ready_timeout=TIMEOUT_SECONDS)
    controller.start()
    app.extensions["celery"].conf.update(task_always_eager=False)
    with run_worker(build_environment(settings, MAIL_PORT=str(port)), log_path):
        yield controller.handler
    app.extensions["celery"].conf.update(task_always_eager=True)
    controller.stop()


def receive_reset_path(mailbox, client, account):
    client.post("/auth/password-reset", json={"email": account.email})
    text = mailbox.wait_for_message().get_body(["plain"]).get_content()
    return re.search(r"/reset-password/\S+", text).group()


def test_mailed_link_resets_the_password(mailbox, anonymous_client, account):
    path = receive_reset_path(mailbox, anonymous_client, account)

    anonymous_client.post(path, data={"password": "a new password"})

    credentials = {"email": account.email, "password": "a new password"}
    assert anonymous_client.post("/auth/signin", json=credentials).status_code == 200


def test_mail_is_retried_after_a_temporary_failure(mailbox, anonymous_client, account):
    mailbox.failure_replies.append("451 Try again later")

    anonymous_client.post("/auth/password-reset", json={"email": account.email})

    assert (mailbox.wait_for_message()["To"], mailbox.failure_replies) == (account.email, [])


def test_worker_log_omits_the_token(mailbox, anonymous_client, account, log_path):
    path = receive_reset_path(mailbox, anonymous_client, account)

    assert path not in log_path.read_text()
